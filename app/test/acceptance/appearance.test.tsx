import { ADHAN_VOICES } from '@remembrance/content/media/media-manifest';
import { screen, within } from '@testing-library/react-native';

import { BACKGROUND_IMAGES } from '../../src/ui/backgrounds/background-images';
import { ACCENTS, BASE_COLORS } from '../../src/ui/tokens/colors';
import { adaptColorsToWallpaper } from '../../src/ui/tokens/contrast';
import { openTab, pressButton, pressByRole, renderApp } from '../render-app';
import { restoreOnNewPhone } from '../restore-on-new-phone';

const LINK = 'settings/appearance';
const ANDROID_FAKES = { appIcon: { closesAppOnChange: true } };

const openAppearance = (fakes = {}) => renderApp({ link: LINK, fakes });
const chooseOption = (name) => pressByRole('radio', name);
const getOption = (name) => screen.getByRole('radio', { name });
const countOptions = (groupName) => within(screen.getByLabelText(groupName)).getAllByRole('radio').length;
const findWallpaperSource = () =>
  screen.queryAllByTestId('wallpaper', { includeHiddenElements: true })[0]?.props.source[0];

describe('theme and accent', () => {
  it('applies the dark theme to the screen and to system views', async () => {
    const { services } = await openAppearance();

    await chooseOption('Dark');

    expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: BASE_COLORS.dark.text });
    expect(services.nativeTheme.theme).toBe('dark');
  });

  it('previews the chosen accent at once', async () => {
    await openAppearance();

    await chooseOption('Violet');

    expect(screen.getByText('Violet')).toHaveStyle({ color: ACCENTS.violet.light.accentText });
  });

  it('offers 10 accents, 4 icons, and 14 backgrounds besides none and a photo', async () => {
    await openAppearance();

    expect(['Accent colour', 'App icon', 'Background'].map(countOptions)).toEqual([10, 4, 16]);
  });
});

describe('the status bar', () => {
  const getTopScreenStyle = () =>
    screen.container
      .queryAll(({ type }) => type === 'RNSScreen')
      .findLast(({ props }) => props.statusBarStyle)?.props.statusBarStyle;

  it('is light over the sky of Home in the light theme', async () => {
    await renderApp();

    expect(getTopScreenStyle()).toBe('light');
  });

  it('turns dark on a tab without a sky', async () => {
    await renderApp();

    await openTab('More');

    expect(getTopScreenStyle()).toBe('dark');
  });

  it('turns light on a pushed screen with the dark theme', async () => {
    await openAppearance();

    await chooseOption('Dark');

    expect(getTopScreenStyle()).toBe('light');
  });
});

describe('the background', () => {
  it('shows the variant of a built-in for the theme', async () => {
    await renderApp({ link: LINK, displaySettings: { theme: 'dark' } });

    await chooseOption('Dunes');

    expect(findWallpaperSource()).toEqual(BACKGROUND_IMAGES.dunes.dark);
  });

  it('shows a picked photo', async () => {
    const { services } = await openAppearance();

    await chooseOption('My photo');

    expect(findWallpaperSource()).toEqual({ uri: services.backgroundPhoto.findPhotoUri() });
  });

  it('strengthens secondary text over a photo', async () => {
    await openAppearance();

    await chooseOption('My photo');

    const { textSecondary } = adaptColorsToWallpaper(
      { ...BASE_COLORS.light, ...ACCENTS.gold.light },
      'light',
    );
    expect(screen.getByRole('heading', { name: 'Theme' })).toHaveStyle({ color: textSecondary });
  });

  it('deletes the file of a removed photo', async () => {
    const { services } = await openAppearance();
    await chooseOption('My photo');

    await pressButton('Remove photo');

    expect(services.backgroundPhoto.storedPhoto).toBeNull();
    expect(findWallpaperSource()).toBeUndefined();
  });

  it('stays unchanged when the picker is cancelled', async () => {
    await openAppearance({ backgroundPhoto: { pickerResult: 'cancelled' } });
    await chooseOption('Dunes');

    await chooseOption('My photo');

    expect(getOption('Dunes')).toBeChecked();
  });

  it('explains denied photo access', async () => {
    await openAppearance({ backgroundPhoto: { pickerResult: 'denied' } });

    await chooseOption('My photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be opened/);
  });
});

describe('the app icon', () => {
  it('changes when chosen', async () => {
    const { services } = await openAppearance();

    await chooseOption('Night');

    expect(services.appIcon.iconId).toBe('night');
    expect(getOption('Night')).toBeChecked();
  });

  it('waits for a confirmation where a change closes the app', async () => {
    const { services } = await openAppearance(ANDROID_FAKES);

    await chooseOption('Night');

    expect(services.appIcon.iconId).toBe('emerald');
  });

  it('changes after the confirmation', async () => {
    const { services } = await openAppearance(ANDROID_FAKES);
    await chooseOption('Night');

    await pressButton('Change icon');

    expect(services.appIcon.iconId).toBe('night');
  });

  it('reports a failure and keeps the current icon selected', async () => {
    const { services } = await openAppearance({ appIcon: { isFailing: true } });

    await chooseOption('Night');

    expect(services.toast.messages).toEqual(['Could not change the icon']);
    expect(getOption('Emerald')).toBeChecked();
  });
});

describe('a restore', () => {
  it('returns the theme, accent, background and icon', async () => {
    const choices = ['Dark', 'Ruby', 'Lanterns', 'Ivory'];
    const app = await openAppearance();
    for (const name of choices) await chooseOption(name);

    await restoreOnNewPhone(app, { link: LINK });

    for (const name of choices) expect(getOption(name)).toBeChecked();
  });

  it('falls back to no background when the photo is missing', async () => {
    const app = await openAppearance();
    await chooseOption('Ruby');
    await chooseOption('My photo');

    await restoreOnNewPhone(app, { link: LINK });

    expect(getOption('Ruby')).toBeChecked();
    expect(getOption('None')).toBeChecked();
  });

  it('offers the icon instead of closing the app to install it', async () => {
    const app = await openAppearance();
    await chooseOption('Ivory');

    const { services } = await restoreOnNewPhone(app, { link: LINK, fakes: ANDROID_FAKES });

    expect(services.appIcon.iconId).toBe('emerald');
    expect(screen.getByText('Your saved icon is Ivory.')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version and the privacy summary', async () => {
    await renderApp({ link: 'about', fakes: { appInfo: { version: '2.3.4 (56)' } } });

    expect(screen.getByText('Version 2.3.4 (56)')).toBeOnTheScreen();
    expect(screen.getByText('No ads, no tracking')).toBeOnTheScreen();
  });

  it('links to Tanzil from the credit that states its non-commercial terms', async () => {
    const { services } = await renderApp({ link: 'about' });

    await pressButton(/^Sources and licences/);
    await pressButton(/^Tanzil Project.*Non-commercial/);

    expect(services.systemLinks.openedUrls).toEqual(['https://tanzil.net/trans/']);
  });

  it('credits every adhan recording with its licence', async () => {
    await renderApp({ link: 'about/sources' });

    for (const { name, credit, licence } of ADHAN_VOICES)
      expect(
        screen.getByRole('button', { name: `${name.en} ${credit} Licence: ${licence}` }),
      ).toBeOnTheScreen();
  });
});

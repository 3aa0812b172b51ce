import { getBundledEntry } from '@remembrance/content/editions/test/bundled-texts';
import { getBundledVerse } from '@remembrance/content/quran/test/bundled-verses';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { createEntryValues } from '../adhkar-fixtures';
import { chooseCardAction, getText, getTitle, renderCard } from '../adhkar-reader';
import { pressButton, pressByRole, renderApp } from '../render-app';

/** The verse on Home on the default date. */
const VERSE_TRANSLATION = getBundledEntry('en-sahih', 2, 152);

async function openShareScreen(options = {}) {
  const app = await renderApp(options);
  await pressButton('Share');
  return app;
}

describe('sharing', () => {
  it('sends a verse as standard Unicode with its translation and reference', async () => {
    const { services } = await openShareScreen();

    await pressButton('Share as text');

    expect(services.shareSheet.sharedTexts).toEqual([
      `﴿${getBundledVerse(2, 152).standardText}﴾\n${VERSE_TRANSLATION}\n[Al-Baqarah 2:152]`,
    ]);
  });

  it('keeps the source in an image without the translation', async () => {
    await openShareScreen();

    await pressByRole('checkbox', 'Translation');

    const image = within(screen.getByTestId('card-image'));
    expect(image.getByText('Al-Baqarah 2:152')).toBeOnTheScreen();
    expect(image.queryByText(VERSE_TRANSLATION)).toBeNull();
  });

  it.each([
    ['Square', 1080],
    ['Story', 1920],
  ])('captures a %s image from a view of exactly 1080 by %d pixels', async (format, height) => {
    const { services } = await openShareScreen();

    await pressByRole('radio', format);
    await pressButton('Share image');

    expect(services.shareSheet.sharedImages.map(({ size }) => size)).toEqual([{ width: 1080, height }]);
    expect(screen.getByTestId('card-image')).toHaveStyle({
      width: 1080 / PixelRatio.get(),
      height: height / PixelRatio.get(),
    });
  });

  describe('text that overflows the image', () => {
    const getFontSize = () => StyleSheet.flatten(screen.getByText(VERSE_TRANSLATION).props.style).fontSize;
    const reportHeight = (height) =>
      fireEvent(screen.getByTestId('fitted-content'), 'layout', { nativeEvent: { layout: { height } } });

    it('is hidden until it fits', async () => {
      await openShareScreen();

      await reportHeight(2000);

      expect(screen.getByText(VERSE_TRANSLATION)).not.toBeVisible();
    });

    it('is shown at a smaller size once it fits', async () => {
      await openShareScreen();
      const initialFontSize = getFontSize();
      await reportHeight(2000);

      await reportHeight(100);

      expect(screen.getByText(VERSE_TRANSLATION)).toBeVisible();
      expect(getFontSize()).toBeLessThan(initialFontSize);
    });
  });

  it('shares a disputed dhikr with its citation and graders, and without a hidden translation', async () => {
    const { services } = await renderCard('morning-hasbiyallah');
    await pressButton('Reading options');
    await pressByRole('switch', 'Translation');
    await pressButton('Close');

    await chooseCardAction(getTitle('morning-hasbiyallah'), 'Share text');

    expect(services.shareSheet.sharedTexts[0]).toMatch(/^[^a-z]+Abu Dawud 5081.*disputed.*al-Albani/s);
  });

  it('previews the image of a dhikr with its citation', async () => {
    await renderCard('morning-no-harm');

    await chooseCardAction(getTitle('morning-no-harm'), 'Share image');

    expect(screen.getByTestId('card-image')).toHaveTextContent(getText('morning-no-harm'), { exact: false });
    expect(screen.getByTestId('card-image')).toHaveTextContent(/Abu Dawud 5088/);
  });

  it('keeps the dispute in the image of a disputed dhikr', async () => {
    await renderCard('morning-salawat');

    await chooseCardAction(getTitle('morning-salawat'), 'Share image');

    expect(screen.getByTestId('card-image')).toHaveTextContent(/disputed.*al-Albani/);
  });

  it('previews a personal dhikr', async () => {
    await renderApp({ link: 'adhkar/mine', storedValues: createEntryValues([{ text: 'My own words' }]) });

    await fireEvent(screen.getByText('My own words'), 'longPress');
    await pressButton(/^Share.*image/);

    expect(screen.getByTestId('card-image')).toHaveTextContent('My own words');
  });

  it('reports a failure of the share sheet', async () => {
    const { services } = await openShareScreen({ fakes: { shareSheet: { isFailing: true } } });

    await pressButton('Share image');

    expect(services.toast.messages).toEqual(['Could not share']);
  });
});

import { getBundledEntry } from '@remembrance/content/editions/test/bundled-texts';
import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { StyleSheet } from 'react-native';

import { BACKGROUND_IMAGES } from '../../src/ui/backgrounds/background-images';
import { TEXT_VARIANTS } from '../../src/ui/tokens/typography';
import { pressButton, pressByRole, relaunchApp, renderApp, runAndSettle } from '../render-app';
import { restoreOnNewPhone } from '../restore-on-new-phone';

/** The verse on Home on the default date. */
const VERSE_TRANSLATION = getBundledEntry('en-sahih', 2, 152);
const FEED_CARD = {
  date: '2027-01-09',
  kind: 'dua',
  text: 'نص تجريبي',
  translation: 'Feed text',
  imageKey: 'bg/12.jpg',
};
const FEED_FAKES = {
  mediaSource: { dailyFeed: { publishedAt: '2027-01-09T00:00:00Z', cards: [FEED_CARD] } },
};

const getImageSource = (testId) =>
  screen.getAllByTestId(testId, { includeHiddenElements: true }).at(-1).props.source[0];

const listCardNotifications = ({ notifications }) =>
  notifications.listPending().filter(({ link }) => link.includes('cards/today'));

async function openShareScreen(options = {}) {
  const app = await renderApp(options);
  await pressButton('Share');
  return app;
}

describe('the daily cards', () => {
  it('shows today’s card on Home with its reference', async () => {
    await renderApp();

    expect(screen.getByText('Verse of the day · Al-Baqarah 2:152')).toBeOnTheScreen();
    expect(screen.getByText(VERSE_TRANSLATION)).toBeOnTheScreen();
  });

  it('shows no translation in Arabic', async () => {
    await renderApp({ displaySettings: { language: 'ar' } });

    expect(screen.getByText(/^آية اليوم/)).toBeOnTheScreen();
    expect(screen.queryByText(VERSE_TRANSLATION)).toBeNull();
  });

  it('changes to a Friday greeting at midnight on Thursday', async () => {
    const { services } = await renderApp({ now: '2027-01-14T21:30:00Z' });

    await runAndSettle(() => services.clock.advanceBy(millisecondsInHour));

    expect(screen.getByText('Message of the day').parent.parent).toHaveTextContent(/Friday/);
  });

  it('lists a card of each kind', async () => {
    await renderApp();

    await pressButton('More for today');

    expect(
      screen.getAllByRole('heading', { name: /^(Verse|Dhikr|Supplication|Message) of the day/ }),
    ).toHaveLength(4);
  });
});

describe('a like', () => {
  it('is removed by a second press', async () => {
    await renderApp();
    await pressButton('Like');
    await pressButton('More for today');
    await pressByRole('radio', 'Liked');

    await pressButton('Remove from liked');

    expect(screen.getByText('No liked cards yet')).toBeOnTheScreen();
  });

  it('keeps its card after another feed replaces it', async () => {
    const { services } = await renderApp({ fakes: FEED_FAKES });
    await pressButton('Like');
    const dailyFeed = {
      publishedAt: '2027-01-09T01:00:00Z',
      cards: [{ ...FEED_CARD, text: 'نص آخر', translation: 'Other text' }],
    };

    await relaunchApp(services, { link: 'cards/today', fakes: { mediaSource: { dailyFeed } } });
    await pressByRole('radio', 'Liked');

    expect(screen.getByText('Feed text')).toBeOnTheScreen();
  });

  it('returns after a restore', async () => {
    const app = await renderApp({ fakes: FEED_FAKES });
    await pressButton('Like');

    await restoreOnNewPhone(app, { link: 'cards/today' });
    await pressByRole('radio', 'Liked');

    expect(screen.getByText('Feed text')).toBeOnTheScreen();
  });
});

describe('a new feed', () => {
  it('stays on Home, with no message, when the next launch is offline', async () => {
    const firstLaunch = await renderApp({ fakes: FEED_FAKES });

    const { services } = await relaunchApp(firstLaunch.services, {
      fakes: { network: { isConnected: false } },
    });

    expect(screen.getByText('Feed text')).toBeOnTheScreen();
    expect(services.toast.messages).toEqual([]);
  });

  it('schedules one notification', async () => {
    const { services } = await renderApp({ now: '2027-01-09T02:00:00Z', fakes: FEED_FAKES });

    expect(listCardNotifications(services).map(({ trigger }) => trigger.time)).toEqual([
      new Date('2027-01-09T09:00:00+02:00'),
    ]);
  });

  it('has its notification cancelled by the switch', async () => {
    const { services } = await renderApp({ link: 'cards/today', fakes: FEED_FAKES });

    await pressByRole('switch', 'Tell me about new cards');

    expect(listCardNotifications(services)).toEqual([]);
  });

  it('supplies the background of its card’s image', async () => {
    const { services } = await openShareScreen({ fakes: FEED_FAKES });

    expect(getImageSource('feed-image')).toEqual({ uri: services.mediaSource.getMediaUrl('bg/12.jpg') });
  });
});

describe('the assorted cards', () => {
  it('wrap from the first card to the last', async () => {
    await renderApp({ link: 'cards' });

    await pressButton('Previous card');

    expect(screen.getByText('80 of 80')).toBeOnTheScreen();
  });

  it('continue from the last card after a relaunch', async () => {
    const { services } = await renderApp({ link: 'cards' });
    await pressButton('Next card');

    await relaunchApp(services, { link: 'cards' });

    expect(screen.getByText('2 of 80')).toBeOnTheScreen();
  });

  it('follow a large text size', async () => {
    await renderApp({ link: 'cards', displaySettings: { textScalePercent: 200 } });

    const { fontSize } = StyleSheet.flatten(screen.getByText(/^Glory and praise/).props.style);
    expect(fontSize).toBeGreaterThan(1.5 * TEXT_VARIANTS.body.fontSize);
  });

  it('are shared over the chosen background', async () => {
    await renderApp({ link: 'cards' });

    await pressButton('Card background');
    await pressByRole('radio', 'Oasis');
    await pressButton('Share');

    expect(getImageSource('card-artwork')).toEqual(BACKGROUND_IMAGES.oasis.square);
  });
});

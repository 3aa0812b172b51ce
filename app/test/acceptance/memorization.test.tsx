import { getBundledVerse } from '@remembrance/content/quran/test/bundled-verses';
import { fireEvent, screen } from '@testing-library/react-native';

import { addSpan } from '../../src/domain/memorization/memorized-spans';
import { DEFAULT_READER_SETTINGS } from '../../src/domain/quran/reader-settings';
import { getJuzSpan, getSurahSpan } from '../../src/state/memorization/verse-spans';
import { doubleTap } from '../double-tap';
import { enterText, pressButton, pressByRole, relaunchApp, renderApp, runAndSettle } from '../render-app';
import { restoreOnNewPhone } from '../restore-on-new-phone';

/** Its four verses have 4, 2, 4 and 5 words. */
const AL_IKHLAS = getSurahSpan(112);
const VERSE_ROLES = { verses: 'button', mushaf: 'link' };

const renderMemorization = (span, { mode = 'verses', ...options } = {}) =>
  renderApp({
    link: 'memorization',
    storedValues: {
      memorizedSpans: addSpan([], span, '2027-01-09'),
      quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode },
    },
    ...options,
  });
const countHiddenWords = () => screen.queryAllByTestId('hidden-word', { includeHiddenElements: true }).length;

async function selectVerses(mode = 'verses') {
  const app = await renderApp({
    link: 'quran/112',
    storedValues: { quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode } },
  });
  await pressVerse(mode, 1);
  await pressButton('Repeat or learn');
  await pressVerse(mode, 3);
  return app;
}

/** Al-Ikhlas is the first surah on its page. */
async function pressVerse(mode: string, ayah: number) {
  const [verse] = await screen.findAllByRole(VERSE_ROLES[mode], { name: new RegExp(`^Verse ${ayah}\\b`) });
  await fireEvent.press(verse);
  await runAndSettle();
}

describe('the player', () => {
  async function startRepeat(mode?: string) {
    const app = await selectVerses(mode);
    await pressButton('Repeat');
    await pressButton('Start repeating');
    return app;
  }

  it('repeats a range that is selected on the page', async () => {
    await startRepeat('mushaf');

    expect(await screen.findByText('Verses 1–3 · Round 1 of 3')).toBeOnTheScreen();
  });

  it('continues a repeat after a pause with the reader’s button', async () => {
    const { services } = await startRepeat();

    await pressButton('Pause the recitation');
    await pressButton('Listen');
    await runAndSettle(() => services.clock.advanceBy(35_000));

    expect(screen.getByText('Verses 1–3 · Round 2 of 3')).toBeOnTheScreen();
  });

  it('shows the playing verse and its translation', async () => {
    const { services } = await renderApp({ link: 'reciters/husary' });
    await pressButton(/^Listen to Al-Fatihah/);
    await pressButton(/^Open player/);

    await runAndSettle(() => services.clock.advanceBy(15_000));

    expect(screen.getByLabelText(`${getBundledVerse(1, 2).text} 2`)).toBeOnTheScreen();
    expect(await screen.findByText(/Lord of/)).toBeOnTheScreen();
  });
});

describe('learning', () => {
  it('plays a drill of the selected verses in the reader', async () => {
    const { services } = await selectVerses();
    await pressButton('Learn');

    await pressButton('Listen and repeat');
    await runAndSettle(() => services.clock.advanceBy(65_000));

    expect(screen.getByText('Verse 2 · Round 2 of 5')).toBeOnTheScreen();
  });

  it('takes a searched surah and a typed last verse', async () => {
    await renderApp({ link: 'memorization' });
    await pressButton(/^Learn new verses/);

    await pressButton(/^Surah/);
    await enterText('Name or number', 'qalam');
    await pressButton(/^Al-Qalam/);
    await pressButton('To verse: 7');
    await enterText('Verse number', '١٦');
    await pressButton('Done');

    expect(await screen.findAllByText('Al-Qalam 1–16')).not.toHaveLength(0);
  });
});

describe('reciting from memory', () => {
  async function startRecall(options?) {
    const app = await renderMemorization(AL_IKHLAS, options);
    await pressButton('Recite from memory');
    return app;
  }

  it.each(['mushaf', 'verses'])('reveals a word, then the rest of its verse, in the %s', async (mode) => {
    await startRecall({ mode });
    await screen.findAllByLabelText(/^Verse 1\b/);
    const hiddenCounts = [countHiddenWords()];

    for (const name of ['Next word', 'Show verse']) {
      await pressButton(name);
      hiddenCounts.push(countHiddenWords());
    }

    expect(hiddenCounts).toEqual([15, 14, 11]);
  });

  it('reveals one verse for a double tap', async () => {
    await startRecall();
    await screen.findAllByLabelText(/^Verse 1\b/);

    await doubleTap(screen.getByRole('button', { name: 'Show verse' }));

    expect(countHiddenWords()).toBe(11);
  });

  it('plays only the hidden verse', async () => {
    const { services } = await startRecall();
    await pressButton('Show verse');

    await pressButton('Hear the verse');
    await runAndSettle(() => services.clock.advanceBy(15_000));

    expect(services.audioPlayer.status).toEqual({ state: 'paused', trackIndex: 111, positionMs: 10_000 });
  });

  it('says that hearing a verse needs a connection', async () => {
    await startRecall({ fakes: { network: { isConnected: false } } });

    await pressButton('Hear the verse');

    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
  });

  it('highlights next time the verse that needed help', async () => {
    const { services } = await startRecall();
    await pressButton('Show verse');
    await pressButton('Next word');
    await pressButton('Show verse');

    await relaunchApp(services, { link: 'memorization' });
    await pressButton('Recite from memory');

    expect(await screen.findByLabelText('Verse 2')).toBeSelected();
    expect(screen.getByLabelText('Verse 1')).not.toBeSelected();
  });

  it('unmarks a verse that is recited without help', async () => {
    await startRecall();
    await pressButton('Next word');
    await pressButton('Back');
    await pressButton(/^Verses to strengthen/);

    await pressButton('Recite');
    await pressButton('Show verse');
    await pressButton('Done');

    expect(screen.getByText('No verses to strengthen')).toBeOnTheScreen();
  });
});

describe('revising', () => {
  async function finishRevision() {
    await pressButton('Recite from memory');
    await pressButton('Next word');
    await pressButton('Finish reciting');
    await pressButton('Good · After 3 days');
  }

  it('offers the first pages of a juz that is marked from the Quran tab', async () => {
    await renderApp({ link: 'quran' });
    await pressButton(/^Memorization/);
    await pressButton('Mark what you know');

    await pressByRole('radio', 'Juz');
    await pressByRole('checkbox', /Juz 1\b/);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Juz 1 · 100% memorized' })).toBeOnTheScreen();
    expect(screen.getByText('Al-Fatihah 1 to Al-Baqarah 16')).toBeOnTheScreen();
  });

  it('marks a juz with a double tap', async () => {
    await renderApp({ link: 'memorization' });
    await pressButton('Mark what you know');
    await pressByRole('radio', 'Juz');

    await doubleTap(screen.getByRole('checkbox', { name: /Juz 1\b/ }));

    expect(screen.getByRole('checkbox', { name: /Juz 1\b/ })).toBeChecked();
  });

  it('shows when a rated passage returns', async () => {
    await renderMemorization(AL_IKHLAS);

    await finishRevision();

    expect(screen.getByText('Next: Tuesday, 12 January')).toBeOnTheScreen();
  });

  it('keeps the daily amount after a month away', async () => {
    await renderMemorization(getJuzSpan(29), { now: '2027-02-09T12:00:00+02:00' });

    expect(screen.getByText(/^3 pages ·/)).toBeOnTheScreen();
  });

  it('restores what is memorized, its schedule and the weak verses', async () => {
    const app = await renderMemorization(AL_IKHLAS);
    await finishRevision();

    await restoreOnNewPhone(app, { link: 'memorization' });

    expect(screen.getByText('1 surah · 1 page')).toBeOnTheScreen();
    expect(screen.getByText('Next: Tuesday, 12 January')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Verses to strengthen.*1$/ })).toBeOnTheScreen();
  });
});

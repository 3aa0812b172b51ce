import { getHadithDhikr, listAdhkar } from '@remembrance/content/adhkar/catalog';
import { listPhraseMeanings } from '@remembrance/content/adhkar/localized-texts';
import { getBundledEntry } from '@remembrance/content/editions/test/bundled-texts';
import { getBundledVerse } from '@remembrance/content/quran/test/bundled-verses';
import { fireEvent, screen } from '@testing-library/react-native';

import { ADVANCE_DELAY_MS } from '../../src/state/adhkar/reader-actions';
import { sequenceAtom } from '../../src/state/recitation/playback';
import { createCounterValue } from '../adhkar-fixtures';
import {
  chooseCardAction,
  editText,
  getCounter,
  getFirstPhrase,
  getTitle,
  renderCard,
  renderMyAdhkar,
} from '../adhkar-reader';
import { pressRapidly } from '../press-rapidly';
import { enterText, pressButton, pressByRole, relaunchApp, renderApp, runAndSettle } from '../render-app';

const AYAT_AL_KURSI_COPY = { origin: { id: 'morning-ayat-al-kursi', isEdited: false } };

describe('the reader', () => {
  it('finishes a card with the "done" button', async () => {
    await renderMyAdhkar([{ repeatTarget: 100 }]);

    await pressButton('Mark as done');

    expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '100 of 100' });
  });

  it('completes a category with "Mark all done"', async () => {
    await renderMyAdhkar([{}, { repeatTarget: 33 }]);

    await pressButton('Category options');
    await pressButton('Mark all done');

    expect(screen.getByText('May Allah accept it from you')).toBeOnTheScreen();
  });

  it('shows what is left of the chosen essentials on Home after a relaunch', async () => {
    const { services } = await renderApp({ link: 'adhkar/evening' });

    await pressByRole('radio', 'Essentials · 5 min');
    await relaunchApp(services);

    const essentialCount = listAdhkar('evening').filter(({ isEssential }) => isEssential).length;
    expect(screen.getByText(`${essentialCount} left · about 5 min`)).toBeOnTheScreen();
  });

  it('names the essentials in the header after the menu selects them with 200% text', async () => {
    await renderApp({ link: 'adhkar/evening', displaySettings: { textScalePercent: 200 } });

    await pressButton('Category options');
    await pressButton(/^Show the essentials only/);

    expect(screen.getByText(/^Essentials · \d+ adhkar$/)).toBeOnTheScreen();
  });

  it('continues a count at a tap anywhere in eyes-free mode', async () => {
    await renderMyAdhkar([{ repeatTarget: 33 }], createCounterValue('entry-0', 20));
    await pressButton('Category options');
    await pressButton(/^Eyes-free mode/);

    await fireEvent.press(screen.getByText(/^Tap anywhere/));

    expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '21 of 33' });
  });

  it('follows a phrase with its own transliteration and meaning', async () => {
    const dhikr = getHadithDhikr('morning-no-harm');
    const { text, transliteration } = dhikr.phrases[1];

    await renderMyAdhkar([{ origin: { id: dhikr.id, isEdited: false } }]);

    expect(screen.getByText(text).parent).toHaveTextContent(
      text + transliteration + listPhraseMeanings(dhikr, 'en')[1],
    );
  });

  it('follows a verse with its own meaning', async () => {
    await renderMyAdhkar([{ origin: { id: 'morning-al-ikhlas', isEdited: false } }]);

    const meaning = await screen.findByText(getBundledEntry('en-sahih', 112, 3));

    expect(meaning.parent).toHaveTextContent(new RegExp(`^${getBundledVerse(112, 3).text}`));
  });

  it('hides the Arabic', async () => {
    await renderApp({ link: 'adhkar/istikhara' });

    await pressButton('Reading options');
    await pressByRole('switch', 'Arabic text');

    expect(screen.queryByText(getFirstPhrase('istikhara-supplication'))).toBeNull();
  });

  it.each([
    ['en', 'Name your need here'],
    ['ar', 'تُسمّى الحاجة هنا'],
  ])('marks where to name the need in istikhara (%s)', async (language, expectedText) => {
    await renderApp({ link: 'adhkar/istikhara', displaySettings: { language } });

    const { phrases } = getHadithDhikr('istikhara-supplication');
    expect(screen.getAllByText(expectedText)).toHaveLength(
      phrases.filter((phrase) => phrase.isFollowedByNeed).length,
    );
  });

  it('marks a long surah as done on the return from the Quran reader', async () => {
    await renderMyAdhkar([{ origin: { id: 'sleep-al-mulk', isEdited: false } }]);

    await pressButton('Read the whole surah');
    await pressButton('Back');

    expect(getCounter(getTitle('sleep-al-mulk'))).toHaveAccessibilityValue({ text: '1 of 1' });
  });

  it.each([
    ['morning-hasbiyallah', /^Disputed ?Abu Dawud 5081/, /^The grading is disputed/],
    ['morning-no-harm', /^Sahih ?Abu Dawud 5088/, 'Virtue'],
    ['morning-sayyid-al-istighfar', /^Sahih ?Bukhari/, 'The wording of this narration'],
  ])('opens the sources of %s from its badge', async (id, badgeName, expectedText) => {
    await renderMyAdhkar([{ origin: { id, isEdited: false } }]);

    await pressButton(badgeName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Listen to the whole ruqyah', listAdhkar('ruqyah-quran')],
    [`Listen: ${getTitle('ruqyah-quran-al-fatihah')}`, listAdhkar('ruqyah-quran').slice(0, 1)],
  ])('plays the passages of "%s" in order', async (buttonName, adhkar) => {
    const { loadStore } = await renderApp({ link: 'adhkar/ruqyah-quran' });

    await pressButton(buttonName);

    expect((await loadStore()).get(sequenceAtom).steps).toMatchObject(
      adhkar.map(({ passage: { surah, firstAyah, lastAyah } }) => ({ surah, firstAyah, lastAyah })),
    );
  });
});

describe('an extra tap', () => {
  it('leaves the last card done', async () => {
    const { services } = await renderMyAdhkar([{ repeatTarget: 10 }]);
    await pressRapidly(getCounter('Entry 0'), 10);
    await runAndSettle(() => services.clock.advanceBy(1000));

    await pressButton('Done');

    expect(getCounter('Entry 0')).toHaveAccessibilityValue({ text: '10 of 10' });
  });

  it('leaves the next card unchanged a second later', async () => {
    const { services } = await renderMyAdhkar([{ repeatTarget: 3 }, {}]);

    for (let tapCount = 0; tapCount < 4; tapCount++) {
      await pressButton(/^Count: /);
      await runAndSettle(() => services.clock.advanceBy(1000));
    }

    expect(getCounter('Entry 1')).toHaveAccessibilityValue({ text: '0 of 1' });
  });

  it('does not reach the counter that replaces Save', async () => {
    await renderMyAdhkar([]);
    await pressButton('Add a dhikr');
    await enterText('Text', 'Added');
    await pressButton('Save');

    await fireEvent.press(getCounter('Added'));

    expect(getCounter('Added')).toHaveAccessibilityValue({ text: '0 of 1' });
  });

  it('removes no second card under Liked', async () => {
    const likes = [1, 2].map((ayah) => [
      `likedCards/verse-112-${ayah}`,
      { card: { kind: 'verse', surah: 112, ayah }, likedAt: '2027-01-01T10:00:00Z' },
    ]);
    await renderApp({ link: 'cards/today', storedValues: Object.fromEntries(likes) });
    await pressByRole('radio', 'Liked');

    const nativeEvent = { pageX: 300, pageY: 200 };
    for (const timeStamp of [0, 150])
      await fireEvent.press(screen.getAllByLabelText('Remove from liked')[0], { timeStamp, nativeEvent });

    expect(screen.getAllByLabelText('Remove from liked')).toHaveLength(1);
  });
});

it('starts the after-prayer adhkar afresh at 12:30 without a city', async () => {
  const options = { link: 'adhkar/after-prayer', city: null, deviceTimeZone: 'UTC' };
  const { services } = await renderApp({ ...options, now: '2027-01-09T05:10:00Z' });
  await pressButton('Category options');
  await pressButton('Mark all done');

  await relaunchApp(services, { ...options, now: '2027-01-09T12:30:00Z' });

  expect(getCounter(getTitle('after-prayer-astaghfirullah'))).toHaveAccessibilityValue({ text: '0 of 3' });
});

it('returns to a skipped card after the last one', async () => {
  const { services } = await renderMyAdhkar([{}, {}]);

  await fireEvent.press(screen.getByText('Entry 1'));
  await runAndSettle(() => services.clock.advanceBy(ADVANCE_DELAY_MS));

  expect(screen.getByRole('button', { name: 'Count: Entry 0' })).toBeOnTheScreen();
});

describe('a copy of Ayat al-Kursi', () => {
  it('loses its title with its text', async () => {
    await renderMyAdhkar([AYAT_AL_KURSI_COPY]);

    await editText('Ayat al-Kursi', 'My own words');

    expect(screen.queryByText('Ayat al-Kursi')).toBeNull();
  });

  it('takes the title that the user writes', async () => {
    await renderMyAdhkar([AYAT_AL_KURSI_COPY]);

    await chooseCardAction('Ayat al-Kursi', 'Edit');
    await enterText('Title (optional)', 'Before work');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Before work' })).toBeOnTheScreen();
  });
});

it('keeps 2 tasbih rounds when the target changes from 10 to 7 after 25 taps', async () => {
  await renderApp({
    link: 'tasbih',
    storedValues: { tasbihPhrases: [{ id: 'own', text: 'Phrase', target: 10 }] },
  });
  await pressRapidly(screen.getByLabelText('Count'), 25);

  await pressButton('Edit phrase');
  await enterText('Target for each round', '7');
  await pressButton('Save');

  expect(screen.getByLabelText('Rounds: 2')).toBeOnTheScreen();
});

it('offers the next square image of al-Mulk after the first is shared', async () => {
  await renderCard('sleep-al-mulk');
  await chooseCardAction(getTitle('sleep-al-mulk'), 'Share image');

  await pressButton(/^Share image 1 of/);

  expect(screen.getByTestId('card-image')).toHaveTextContent(/2 of \d+$/);
});

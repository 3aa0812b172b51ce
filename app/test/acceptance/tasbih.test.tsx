import { listAdhkar } from '@remembrance/content/adhkar/catalog';
import { fireEvent, screen } from '@testing-library/react-native';

import { getFirstPhrase } from '../adhkar-reader';
import { pressRapidly } from '../press-rapidly';
import { enterText, pressButton, pressByRole, relaunchApp, renderApp, runAndSettle } from '../render-app';

const getCounter = () => screen.getByLabelText('Count');

function renderSession() {
  return renderApp({
    link: 'tasbih',
    storedValues: { 'tasbihTallies/praise-subhanallah': { sessionCount: 32, lifetimeCount: 500 } },
  });
}

async function choosePhraseAction(action: string) {
  await pressButton('Tasbih options');
  await pressButton(action);
}

it('keeps 100 rapid taps as 3 rounds and 1 after backgrounding and a relaunch', async () => {
  const { services } = await renderApp({ link: 'tasbih' });

  await pressRapidly(getCounter(), 100);
  await runAndSettle(() => services.appLifecycle.setForeground(false));
  await relaunchApp(services, { link: 'tasbih' });

  expect(getCounter()).toHaveAccessibilityValue({ text: '1 of 33' });
  expect(screen.getByLabelText('Rounds: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lifetime: 100')).toBeOnTheScreen();
});

it('plays a distinct haptic at the target', async () => {
  const { services } = await renderSession();

  await pressRapidly(getCounter(), 2);

  expect(services.haptics.playedPatterns).toEqual(['success', 'tap']);
});

it('keeps the lifetime total at a reset', async () => {
  await renderSession();

  await pressButton('Reset');
  await pressButton('Reset to zero');

  expect(getCounter()).toHaveAccessibilityValue({ text: '0 of 33' });
  expect(screen.getByLabelText('Lifetime: 500')).toBeOnTheScreen();
});

it('takes an undone count off the lifetime total', async () => {
  await renderSession();

  await choosePhraseAction('Undo one count');

  expect(screen.getByLabelText('Lifetime: 499')).toBeOnTheScreen();
});

it('keeps a separate total for each phrase', async () => {
  await renderSession();

  await pressByRole('radio', 'Alhamdulillah');

  expect(screen.getByLabelText('Lifetime: 0')).toBeOnTheScreen();
});

it('selects an added phrase', async () => {
  await renderSession();

  await pressButton('Add a phrase');
  await enterText('Phrase', 'My phrase');
  await enterText('Target for each round', '٧');
  await pressButton('Save');

  expect(screen.getByRole('radio', { name: 'My phrase' })).toBeChecked();
  expect(getCounter()).toHaveAccessibilityValue({ text: '0 of 7' });
});

it('shows the meaning of a built-in phrase', async () => {
  await renderSession();

  expect(screen.getByText(/^Glory be to Allah/)).toBeOnTheScreen();
});

it('keeps the totals of an edited phrase and drops its meaning', async () => {
  await renderSession();

  await pressButton('Edit phrase');
  await enterText('Phrase', 'My phrase');
  await pressButton('Save');

  expect(screen.queryByText(/^Glory be to Allah/)).toBeNull();
  expect(screen.getByLabelText('Lifetime: 500')).toBeOnTheScreen();
});

it('restores a deleted built-in phrase without its totals', async () => {
  await renderSession();
  await choosePhraseAction('Delete phrase');
  await pressButton('Delete');

  await choosePhraseAction('All phrases');
  await pressButton('Restore built-in phrases');

  expect(screen.getAllByText('Target 33 · Not started')).toHaveLength(8);
});

it('counts nothing for a double tap on the button that restores the phrases', async () => {
  await renderApp({ link: 'tasbih', storedValues: { tasbihPhrases: [] } });
  const nativeEvent = { pageX: 200, pageY: 500 };

  await fireEvent.press(screen.getByLabelText('Restore built-in phrases'), { timeStamp: 0, nativeEvent });
  await fireEvent.press(getCounter(), { timeStamp: 100, nativeEvent });

  expect(screen.getByLabelText('Lifetime: 0')).toBeOnTheScreen();
});

it('counts each of several quick taps at one position', async () => {
  await renderApp({ link: 'tasbih' });

  for (const timeStamp of [0, 100, 200])
    await fireEvent.press(getCounter(), { timeStamp, nativeEvent: { pageX: 200, pageY: 400 } });

  expect(screen.getByLabelText('Lifetime: 3')).toBeOnTheScreen();
});

it('schedules a reminder that opens the phrase', async () => {
  const { services } = await renderSession();

  await choosePhraseAction('Remind me');
  await pressButton('Save');
  await runAndSettle(() => services.clock.advanceBy(5000));

  const links = services.notifications.listPending().map(({ link }) => link);
  expect(links).toContain('tasbih?phraseId=praise-subhanallah');
});

it('refuses phrase 51', async () => {
  const tasbihPhrases = Array.from({ length: 50 }, (_, index) => ({
    id: `${index}`,
    text: 'Phrase',
    target: 1,
  }));
  await renderApp({ link: 'tasbih', storedValues: { tasbihPhrases } });

  await pressButton('Add a phrase');

  expect(screen.getByText(/^It holds up to 50 phrases/)).toBeOnTheScreen();
});

it.each([
  ['praise-alhamdulillah', 'Alhamdulillah'],
  ['deleted', 'Subhanallah'],
])('selects a phrase for a link to "%s"', async (phraseId, expectedName) => {
  await renderApp({ link: `tasbih?phraseId=${phraseId}` });

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(expectedName);
});

it.each([
  ['After prayer', 'after-prayer', 4],
  ['Before sleep', 'sleep', 3],
])('labels the sequence "%s" with the counts of its category', async (name, categoryId, stepCount) => {
  const adhkar = listAdhkar(categoryId);
  const firstIndex = adhkar.findIndex(({ id }) => id === `${categoryId}-subhanallah`);
  const counts = adhkar.slice(firstIndex, firstIndex + stepCount).map(({ repeatTarget }) => repeatTarget);

  await renderApp({ link: 'tasbih' });

  expect(screen.getByRole('radio', { name: `${name} · ${counts.join(', ')}` })).toBeOnTheScreen();
});

it('moves a sequence to its second phrase after 33 taps', async () => {
  await renderApp({ link: 'tasbih' });
  await pressByRole('radio', 'Before sleep · 33, 33, 34');

  await pressRapidly(getCounter(), 33);

  expect(screen.getByText(getFirstPhrase('praise-alhamdulillah'))).toBeOnTheScreen();
  expect(getCounter()).toHaveAccessibilityValue({ text: '0 of 33' });
});

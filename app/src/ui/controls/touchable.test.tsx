import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable, type TouchableProps } from './touchable';

const POSITION = { pageX: 100, pageY: 200 };

// The last tap outlives a test, so each test starts a minute after the previous one.
let startTimestamp = 0;
beforeEach(() => {
  startTimestamp += 60_000;
});

/** Renders the controls "first" and "second", and returns the log of their presses. */
async function renderControls(props: TouchableProps = {}) {
  const pressedNames: string[] = [];
  await render(
    <>
      {['first', 'second'].map((name) => (
        <Touchable key={name} aria-label={name} onPress={() => pressedNames.push(name)} {...props} />
      ))}
    </>,
  );
  return pressedNames;
}

const tapControl = (name: string, delayMs: number, nativeEvent: object = POSITION) =>
  fireEvent.press(screen.getByLabelText(name), { timeStamp: startTimestamp + delayMs, nativeEvent });

it('acts once for a double tap', async () => {
  const pressedNames = await renderControls();

  await tapControl('first', 0);
  await tapControl('first', 100, { pageX: 105, pageY: 195 });

  expect(pressedNames).toEqual(['first']);
});

it.each([{ isRepeatable: true }, { role: 'switch' }, { role: 'checkbox' }] as const)(
  'acts twice for a double tap with %j',
  async (props) => {
    const pressedNames = await renderControls(props);

    await tapControl('first', 0);
    await tapControl('first', 100);

    expect(pressedNames).toEqual(['first', 'first']);
  },
);

it('ignores a second tap on a repeatable control that has moved to the position of the first', async () => {
  const pressedNames = await renderControls({ isRepeatable: true });

  await tapControl('first', 0);
  await tapControl('second', 100);

  expect(pressedNames).toEqual(['first']);
});

it('acts again 400 ms after the last tap that acted', async () => {
  const pressedNames = await renderControls();

  for (const delayMs of [0, 200, 400]) await tapControl('first', delayMs);

  expect(pressedNames).toEqual(['first', 'first']);
});

it('acts for quick taps on adjacent controls', async () => {
  const pressedNames = await renderControls();

  await tapControl('first', 0);
  await tapControl('second', 100, { pageX: 144, pageY: 200 });

  expect(pressedNames).toEqual(['first', 'second']);
});

it('acts for each press of a screen reader, which has no position', async () => {
  const pressedNames = await renderControls();

  await tapControl('first', 0, { pageX: undefined, pageY: undefined });
  await tapControl('second', 100, { pageX: undefined, pageY: undefined });

  expect(pressedNames).toEqual(['first', 'second']);
});

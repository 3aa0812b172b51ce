import { getDhikr, getHadithDhikr } from '@remembrance/content/adhkar/catalog';
import { getDhikrTitle } from '@remembrance/content/adhkar/localized-texts';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';
import { screen } from '@testing-library/react-native';

import { createEntryValues } from './adhkar-fixtures';
import { enterText, pressButton, renderApp } from './render-app';

export const getTitle = (dhikrId: string) => getDhikrTitle(getDhikr(dhikrId), 'en');
export const getText = (dhikrId: string) => resolveDhikrText(getDhikr(dhikrId)).plainText;
export const getFirstPhrase = (dhikrId: string) => getHadithDhikr(dhikrId).phrases[0].text;
export const getCounter = (name: string) => screen.getByLabelText(new RegExp(`^(Count|Done): ${name}$`));
export const listCardNames = () =>
  screen
    .getAllByLabelText(/^Options: /)
    .map(({ props }) => props.accessibilityLabel.replace('Options: ', ''));

/** Opens the category of `dhikrId` with that card moved to the top. */
export function renderCard(dhikrId: string) {
  return renderApp({
    link: `adhkar/${getDhikr(dhikrId).categoryId}`,
    storedValues: { [`adhkarOrders/${getDhikr(dhikrId).categoryId}`]: [dhikrId] },
  });
}

export function renderMyAdhkar(entries: Parameters<typeof createEntryValues>[0], otherValues = {}) {
  return renderApp({ link: 'adhkar/mine', storedValues: { ...createEntryValues(entries), ...otherValues } });
}

export async function chooseCardAction(name: string, action: string) {
  await pressButton(`Options: ${name}`);
  await pressButton(action);
}

export async function editText(name: string, text: string) {
  await chooseCardAction(name, 'Edit');
  await enterText('Text', text);
  await pressButton('Save');
}

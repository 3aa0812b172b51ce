import { createTestStore } from '../../../test/create-test-store';
import storageFixture from '../../../test/released-formats/storage-v1.json';
import { decodeStoredValue } from '../../domain/storage/stored-format';
import { readerSettingsAtom, storedReaderSettingsAtom } from './reader-settings';

it('reads version 1 with its text size, the Arabic and all adhkar', () => {
  const envelope = storageFixture['data/adhkarReaderSettings'];

  const decodedValue = decodeStoredValue(
    JSON.stringify(envelope),
    storedReaderSettingsAtom.definition.format,
  );

  expect(decodedValue).toMatchObject({
    isValid: true,
    value: { textSizePercent: envelope.value.textSizePercent, showsArabic: true, scopes: { morning: 'all' } },
  });
});

it('shows the Arabic when every text is turned off', async () => {
  const { store } = await createTestStore();

  store.set(readerSettingsAtom, { showsArabic: false, showsTranslation: false, showsTransliteration: false });

  expect(store.get(readerSettingsAtom).showsArabic).toBe(true);
});

it('shows Urdu readers the meaning but no Latin transliteration by default', async () => {
  const { store } = await createTestStore({ displaySettings: { language: 'ur' } });

  expect(store.get(readerSettingsAtom)).toMatchObject({
    showsTranslation: true,
    showsTransliteration: false,
  });
});

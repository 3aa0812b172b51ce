import { nodeContentReader } from '../files/node-content-reader';
import { findPassage, readEditionText } from './edition-text';
import { EDITIONS, listEditions } from './editions';
import { getBundledEntry, getBundledText } from './test/bundled-texts';

describe('the edition table', () => {
  const translations = listEditions('translation');
  const listLanguages = (editions) => [...new Set(editions.map(({ language }) => language.code))].sort();

  it('has unique IDs', () => {
    expect(new Set(EDITIONS.map(({ id }) => id)).size).toBe(EDITIONS.length);
  });

  it('has more than 15 translations in at least 13 languages', () => {
    expect(translations.length).toBeGreaterThan(15);
    expect(listLanguages(translations).length).toBeGreaterThanOrEqual(13);
  });

  it('bundles a translation for seven languages', () => {
    const bundledTranslations = translations.filter(({ delivery }) => delivery === 'bundled');

    expect(listLanguages(bundledTranslations)).toEqual(['bn', 'en', 'fr', 'id', 'ms', 'tr', 'ur']);
  });
});

describe('Saheeh International', () => {
  it.each([
    [43, 58, 'Are our gods better'],
    [59, 7, 'orphans and the needy and the'],
    [6, 100, 'daughters without knowledge'],
    [41, 37, 'but prostrate to Allah'],
    [17, 61, 'to the angels'],
    [17, 91, 'palm trees'],
    [13, 12, 'lightning'],
    [24, 43, 'lightning'],
    [10, 57, 'there has come'],
  ])('has the corrected reading of %d:%d', (surah, ayah, expectedText) => {
    expect(getBundledEntry('en-sahih', surah, ayah)).toContain(expectedText);
  });

  it('has no space inside a word', () => {
    expect(getBundledText('en-sahih').filter((entry) => /Allah 's|Khidh r/.test(entry))).toEqual([]);
  });
});

describe('the other bundled translations', () => {
  it.each([
    ['fr-hamidullah', 37, 61, 'doivent œuvrer ceux qui œuvrent'],
    ['id-kemenag', 46, 3, 'dalam waktu yang ditentukan'],
    ['tr-yazir', 33, 36, 'Resulüne âsi olursa'],
  ])('have the corrected reading of %s at %d:%d', (editionId, surah, ayah, expectedText) => {
    expect(getBundledEntry(editionId, surah, ayah)).toContain(expectedText);
  });
});

describe('the transliteration', () => {
  it.each([
    ['follows the recitation', 1, 1, 'Bismillāhir-raḥmānir-raḥīm.'],
    ['uses English digraphs', 113, 4, 'sharrin-naffāthāti'],
    ['tells a hamza from an ayn', 2, 5, 'Ulā’ika ‘alā'],
    ['splits a false digraph', 55, 64, 'Mud-hāmmatān'],
    ['joins what only Indonesian splits', 2, 201, 'fid-dunyā'],
    ['restores a negation that its source omits', 16, 49, 'hum lā yastakbirūn'],
  ])('%s', (_, surah, ayah, expectedText) => {
    expect(getBundledEntry('en-transliteration', surah, ayah)).toContain(expectedText);
  });
});

describe('findPassage', () => {
  it.each([56, 57, 58])('gives the verse range of the commentary that 44:%d shares', (ayah) => {
    expect(findPassage(getBundledText('ar-muyassar'), { surah: 44, ayah })).toMatchObject({
      firstAyah: 56,
      lastAyah: 58,
    });
  });

  it('gives the verse range of a translation that repeats an entry', () => {
    expect(findPassage(getBundledText('tr-yazir'), { surah: 104, ayah: 9 })).toMatchObject({
      firstAyah: 8,
      lastAyah: 9,
    });
  });

  it('ends a range with its surah', () => {
    expect(findPassage(Array(6236).fill('same'), { surah: 113, ayah: 2 })).toMatchObject({
      firstAyah: 1,
      lastAyah: 5,
    });
  });

  it.each([
    ['ar-muyassar', 14, 1],
    ['ar-jalalayn', 11, 59],
    ['ar-jalalayn', 20, 35],
    ['bn-muhiuddin', 2, 71],
    ['bn-muhiuddin', 82, 19],
    ['en-transliteration', 23, 78],
  ])('withholds the defective entry of %s at %d:%d', (editionId, surah, ayah) => {
    expect(findPassage(getBundledText(editionId), { surah, ayah })).toBeNull();
  });
});

it('refuses a text that lacks verses', async () => {
  const reader = { ...nodeContentReader, readText: async () => '["one"]' };

  await expect(readEditionText(['part.json'], reader)).rejects.toThrow('Expected 6236 entries');
});

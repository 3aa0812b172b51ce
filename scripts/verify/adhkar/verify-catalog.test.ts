import fc from 'fast-check';

import { verifyCatalog, verifyEntry } from './verify-catalog';

const TEXT = 'ذَهَبَ الظَّمَأُ، وَثَبَتَ الْأَجْرُ'.normalize('NFC');
const NARRATION_TEXT = 'إِذَا أَفْطَرَ قَالَ " ذَهَبَ الظَّمَأُ وَثَبَتَ الأَجْرُ " .';

// The texts are abridged and the numbers and grades are arbitrary.
const reference = {
  narrations: [
    {
      collection: 'abudawud',
      number: 1,
      text: NARRATION_TEXT,
      grades: [{ name: 'Al-Albani', grade: 'Hasan' }],
    },
    {
      collection: 'abudawud',
      number: 2,
      text: 'قَالَ غُفْرَانَكَ',
      grades: [{ name: 'Al-Albani', grade: 'Hasan' }],
    },
    {
      collection: 'abudawud',
      number: 3,
      text: NARRATION_TEXT,
      grades: [
        { name: 'Al-Albani', grade: 'Daif' },
        { name: 'Zubair Ali Zai', grade: 'Hasan' },
      ],
    },
  ],
  hisnEntries: [
    { text: TEXT, source: 'صححه الألباني' },
    { text: 'غُفْرَانَكَ', source: 'الأذكار' },
  ],
};
const source = { collection: 'abudawud', number: 1, grade: 'hasan', grader: 'albani' };
const weakSource = { ...source, number: 3, grade: 'daif' };
const hisnSource = { collection: 'hisn-al-muslim' };
const dispute = { acceptedBy: ['qahtani', 'zubair'], weakenedBy: ['albani'] };
const entry = { id: 'entry', categoryId: 'morning', kind: 'hadith', text: TEXT, sources: [source] };
const NO_ANNOTATIONS = { differences: [], quotations: [] };

function listFailures(overrides, annotations = {}) {
  return verifyEntry({ ...entry, ...overrides }, reference, { ...NO_ANNOTATIONS, ...annotations });
}

describe('wording', () => {
  it('accepts a text that differs only in punctuation and spelling conventions', () => {
    expect(listFailures({})).toEqual([]);
  });

  it('rejects one changed letter', () => {
    expect(listFailures({ text: TEXT.replace('ث', 'ت') })).toEqual([
      expect.stringContaining('letters differ at word 3'),
    ]);
  });

  it('rejects one changed vowel', () => {
    expect(listFailures({ text: TEXT.replace('رُ', 'رَ') })).toEqual([
      expect.stringContaining('vowels differ at word 4'),
    ]);
  });

  it('rejects the replacement or removal of any letter or mark', () => {
    const indexes = fc.nat(TEXT.length - 1).filter((index) => !' ،'.includes(TEXT[index]));
    fc.assert(
      fc.property(
        indexes,
        fc.constantFrom('', ...'اأبتىي\u064e\u064f\u0650\u0651\u0652'),
        (index, character) => {
          fc.pre(character !== TEXT[index]);

          expect(
            listFailures({ text: TEXT.slice(0, index) + character + TEXT.slice(index + 1) }),
          ).toHaveLength(1);
        },
      ),
    );
  });

  it.each([
    ['reordered words', TEXT.split(' ').reverse().join(' ')],
    ['an omitted word', TEXT.replace('وَثَبَتَ ', '')],
  ])('rejects %s', (_, text) => {
    expect(listFailures({ text })).toEqual([expect.stringContaining('letters differ')]);
  });

  it('rejects the number of another hadith', () => {
    expect(listFailures({ sources: [{ ...source, number: 2 }] })).toEqual([
      expect.stringContaining('Abu Dawud 2: letters differ'),
    ]);
  });

  it('rejects a number that the reference lacks', () => {
    expect(listFailures({ sources: [{ ...source, number: 9 }] })).toContain(
      'Abu Dawud 9: not in the reference',
    );
  });
});

describe('accepted differences', () => {
  const differences = [{ entryIds: ['entry'], sourceWords: 'وَثَبَتَ', catalogWords: 'ثَبَتَ', reason: 'Fixture.' }];

  it('accepts a listed difference', () => {
    expect(listFailures({ text: TEXT.replace('وَثَبَتَ', 'ثَبَتَ') }, { differences })).toEqual([]);
  });

  it('rejects a difference that the entry does not need', () => {
    expect(listFailures({}, { differences })).toEqual([
      expect.stringContaining('unused accepted difference'),
    ]);
  });

  it('rejects a difference of an unknown entry', () => {
    expect(verifyCatalog([{ ...entry, id: 'other' }], reference, { differences, quotations: [] })).toEqual([
      'entry: listed in entryIds, but not in the catalog',
    ]);
  });
});

describe('supporting sources', () => {
  const sources = [source, { ...source, number: 2 }];
  const quotations = [{ collection: 'abudawud', number: 2, entryIds: ['entry'], words: 'غُفْرَانَكَ' }];

  it('accepts a hadith that contains the listed quotation', () => {
    expect(listFailures({ sources }, { quotations })).toEqual([]);
  });

  it('rejects an unrelated hadith', () => {
    expect(listFailures({ sources })).toEqual([expect.stringContaining('Abu Dawud 2: contains neither')]);
  });

  it('rejects a quotation from a hadith that the entry does not cite', () => {
    expect(listFailures({}, { quotations })).toEqual([
      expect.stringContaining('unused supporting quotation'),
    ]);
  });
});

describe('grading', () => {
  it('rejects a changed grade', () => {
    expect(listFailures({ sources: [{ ...source, grade: 'sahih' }] })).toEqual([
      'Abu Dawud 1: expected hasan by albani, received sahih by albani',
    ]);
  });

  it('rejects the more favourable grade of another grader', () => {
    expect(listFailures({ sources: [{ ...source, number: 3, grader: 'zubair' }] })).toEqual([
      'Abu Dawud 3: expected daif by albani, received hasan by zubair',
    ]);
  });

  it('accepts a weak hadith whose dispute names every grader', () => {
    expect(listFailures({ sources: [weakSource], dispute })).toEqual([]);
  });

  it('rejects a weak hadith without a dispute', () => {
    expect(listFailures({ sources: [weakSource] })).toEqual([`dispute must be ${JSON.stringify(dispute)}`]);
  });

  it('rejects a disputed entry outside the daily categories', () => {
    expect(listFailures({ categoryId: 'travel', sources: [weakSource], dispute })).toEqual([
      'category travel allows no disputed entry',
    ]);
  });
});

describe('wordings from outside the six books', () => {
  it('accepts a text of Hisn al-Muslim whose footnote cites al-Albani', () => {
    expect(listFailures({ sources: [hisnSource] })).toEqual([]);
  });

  it('rejects a text whose footnote does not cite al-Albani', () => {
    expect(listFailures({ text: 'غُفْرَانَكَ', sources: [hisnSource] })).toEqual([
      expect.stringContaining('does not cite al-Albani'),
    ]);
  });

  it('rejects a catalog in which they exceed 15%', () => {
    expect(verifyCatalog([entry, { ...entry, sources: [hisnSource] }], reference, NO_ANNOTATIONS)).toEqual([
      expect.stringContaining('50.0% of entries'),
    ]);
  });
});

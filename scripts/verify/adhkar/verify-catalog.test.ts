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
    {
      collection: 'abudawud',
      number: 4,
      text: NARRATION_TEXT,
      grades: [{ name: 'Al-Albani', grade: 'Daif' }],
    },
  ],
  hisnEntries: [
    { text: TEXT, source: 'صححه الألباني' },
    { text: 'غُفْرَانَكَ', source: 'الأذكار' },
  ],
};
const source = { collection: 'abudawud', number: 1, grade: 'hasan', grader: 'albani' };
const weakSource = { ...source, number: 4, grade: 'daif' };
const hisnSource = { collection: 'hisn-al-muslim' };
const dispute = { acceptedBy: ['qahtani'], weakenedBy: ['albani'] };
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

describe('the wording of a narration', () => {
  const createSources = (wording) => [hisnSource, { ...source, number: 2, wording }];

  it('is accepted if its hadith contains it', () => {
    expect(listFailures({ sources: createSources('غُفْرَانَكَ') })).toEqual([]);
  });

  it('is rejected if its hadith lacks it', () => {
    expect(listFailures({ sources: createSources(TEXT) })).toEqual([
      expect.stringContaining('Abu Dawud 2: letters differ'),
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
      'Abu Dawud 1: expected hasan by albani; received sahih by albani',
    ]);
  });

  it('rejects the more favourable grade of another grader', () => {
    expect(listFailures({ sources: [{ ...source, number: 3, grader: 'zubair' }] })).toEqual([
      'Abu Dawud 3: expected daif by albani, hasan by zubair; received hasan by zubair',
    ]);
  });

  it('rejects a hadith that lacks the grade of another grader', () => {
    expect(listFailures({ sources: [{ ...weakSource, number: 3 }] })).toContain(
      'Abu Dawud 3: expected daif by albani, hasan by zubair; received daif by albani',
    );
  });

  it('accepts a weak hadith whose dispute names every grader', () => {
    expect(listFailures({ sources: [weakSource], dispute })).toEqual([]);
  });

  it('rejects a weak hadith without a dispute', () => {
    expect(listFailures({ sources: [weakSource] })).toEqual([`dispute must be ${JSON.stringify(dispute)}`]);
  });

  it('rejects a disputed entry that Hisn al-Muslim lacks', () => {
    expect(listFailures({ text: 'إِذَا أَفْطَرَ', sources: [weakSource], dispute })).toEqual([
      'a disputed entry must be in Hisn al-Muslim',
    ]);
  });
});

describe('wordings from outside the six books', () => {
  const gradedSource = { ...hisnSource, gradings: [{ grade: 'sahih', grader: 'albani' }] };

  it('accepts the grade that the footnote reports', () => {
    expect(listFailures({ sources: [gradedSource] })).toEqual([]);
  });

  it('rejects a grade that the footnote does not report', () => {
    expect(listFailures({ text: 'غُفْرَانَكَ', sources: [gradedSource] })).toEqual([
      expect.stringContaining('gradings must be'),
    ]);
  });

  it('rejects the omission of a grade that the footnote reports', () => {
    expect(listFailures({ sources: [hisnSource] })).toEqual([expect.stringContaining('gradings must be')]);
  });
});

import { getMajorCity } from '@remembrance/content/cities/major-cities';
import fc from 'fast-check';
import * as v from 'valibot';

import { createMergeSide, mergeRecords } from '../../domain/backup/merge-records';
import { createCityLocation } from '../../domain/location/user-location';
import { EMPTY_MOSQUE } from '../../domain/mosque/mosque';
import { CONGREGATION_NAMES } from '../../domain/prayer/jumuah';
import { PRAYER_NAMES } from '../../domain/prayer/prayer-times';
import { getDefinitionKey } from '../../domain/storage/stored-format';
import { STATE_MODULES } from '../state-modules';

const ITEM_IDS = [0, 1, 2, 3, 4];
const CITY = createCityLocation(getMajorCity('Cairo'));

const toDate = (id: number) => `2027-01-0${id + 1}`;
const toVerse = (id: number) => ({ surah: 2, ayah: id + 1 });
const createMosque = (ids: number[], field: string, createEntry) =>
  ids.length > 0 ? { ...EMPTY_MOSQUE, [field]: Object.fromEntries(ids.map(createEntry)) } : undefined;

/** Each row builds the value of its key that has the items with `ids`. Undefined is an absent record. */
const VALUE_BUILDERS: [title: string, key: string, createValue: (ids: number[]) => unknown][] = [
  ['bookmarks', 'quranBookmarks', (ids) => ids.map(toVerse)],
  ['weak verses', 'weakVerses', (ids) => ids.map(toVerse)],
  ['phrases', 'tasbihPhrases', (ids) => ids.map((id) => ({ id: `${id}`, text: 'Text', target: 33 }))],
  ['cities', 'savedCities', (ids) => ids.map((latitude) => ({ ...CITY, latitude }))],
  ['planned fasts', 'journalPlannedFasts', (ids) => ids.map((id) => ({ date: toDate(id), kind: 'fasted' }))],
  [
    'memorized verses',
    'memorizedSpans',
    (ids) =>
      ids.map((id) => ({
        start: id,
        end: id + 1,
        dueDate: toDate(id),
        revisedDate: null,
        hasPriority: false,
      })),
  ],
  [
    'the days of a month',
    'journalMonths/2027-01',
    (ids) => (ids.length > 0 ? ids.map((id) => `${toDate(id)},t---x,f,W,3,2,p`) : undefined),
  ],
  [
    'the prayers of a day',
    'journalMonths/2027-01',
    (ids) => {
      const codes = PRAYER_NAMES.map((_, id) => (ids.includes(id) ? 't' : '-'));
      return ids.length > 0 ? [`2027-01-09,${codes.join('')},-,,0,0,-`] : undefined;
    },
  ],
  [
    'iqamah rules',
    'mosques/place',
    (ids) =>
      createMosque(ids, 'iqamahRules', (id) => [CONGREGATION_NAMES[id], { kind: 'delay', minutes: 5 }]),
  ],
  [
    'timetable days',
    'mosques/place',
    (ids) => createMosque(ids, 'timetable', (id) => [toDate(id), '360,440,720,850,990,1080,,,,,']),
  ],
];

const idsArbitrary = fc.subarray(ITEM_IDS);

/** A merged list starts with the local items. */
const sortItems = (value) =>
  Array.isArray(value) ? value.map((item) => JSON.stringify(item)).sort() : value;

describe.each(VALUE_BUILDERS)('a merge of %s', (_title, key, createValue) => {
  const { format } = STATE_MODULES.flatMap((module) => module.storedDefinitions).find(
    (definition) => definition.key === getDefinitionKey(key),
  );
  const createValidValue = (ids: number[]) => v.parse(format.schema, createValue(ids));

  function mergeItems(idLists: number[][], hasCommonBase: boolean) {
    const [local, remote, base] = idLists
      .map(createValidValue)
      .map((value) => createMergeSide(value === undefined ? [] : [{ key, format, value }]));
    return sortItems(mergeRecords({ local, remote, base, hasCommonBase, damagedKeys: [] })[0]?.value);
  }

  it('has each addition and each removal of both sides', () => {
    fc.assert(
      fc.property(idsArbitrary, idsArbitrary, idsArbitrary, (local, remote, base) => {
        const expectedIds = ITEM_IDS.filter((id) =>
          base.includes(id) ? local.includes(id) && remote.includes(id) : [...local, ...remote].includes(id),
        );

        expect(mergeItems([local, remote, base], true)).toEqual(sortItems(createValidValue(expectedIds)));
      }),
    );
  });

  it('removes nothing without a common ancestor', () => {
    fc.assert(
      fc.property(idsArbitrary, idsArbitrary, idsArbitrary, (local, remote, base) => {
        const expectedIds = ITEM_IDS.filter((id) => [...local, ...remote].includes(id));

        expect(mergeItems([local, remote, base], false)).toEqual(sortItems(createValidValue(expectedIds)));
      }),
    );
  });
});

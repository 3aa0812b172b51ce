import { listAdhkar } from '@remembrance/content/adhkar/catalog';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';
import {
  PERSONAL_CATEGORY_ID,
  type AdhkarCategoryId,
  type CategoryId,
} from '@remembrance/content/types/adhkar';
import { atom } from 'jotai/vanilla';

import {
  MAX_PERSONAL_ENTRY_COUNT,
  type EditableFields,
  type PersonalEntry,
} from '../../domain/adhkar/dhikr-records';
import { moveId } from '../../domain/adhkar/order';
import { createOverride, type ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { servicesAtom } from '../core/services';
import { clearUndoStackAtom, pushUndoAtom } from '../core/undo';
import { localeAtom } from '../settings/locale';
import { createDeleteAction } from '../storage/deleted-records';
import { orders, overrides, personalEntries } from './records';
import { getCategoryAdhkarAtom, getPlainText } from './resolved-adhkar';

export const canAddEntryAtom = atom((get) => get(personalEntries.idsAtom).length < MAX_PERSONAL_ENTRY_COUNT);

/** Stores `entry` and returns true, or reports that My Adhkar is full and returns false. */
const insertEntryAtom = atom(null, (get, set, id: string, entry: PersonalEntry): boolean => {
  const canAddEntry = get(canAddEntryAtom);
  if (canAddEntry) set(personalEntries.getRecordAtom(id), entry);
  else get(servicesAtom).toast.showMessage(get(localeAtom).t('adhkar.mine.fullTitle'), 'error');
  return canAddEntry;
});

/** Appends an entry to My Adhkar. Returns false if it is full. */
export const addEntryAtom = atom(
  null,
  (get, set, fields: EditableFields, origin: PersonalEntry['origin'] = null): boolean => {
    const lastSequenceNumber = Math.max(
      0,
      ...get(personalEntries.recordsAtom).map((entry) => entry.sequenceNumber),
    );
    const id = get(servicesAtom).idGenerator.createId();
    return set(insertEntryAtom, id, { ...fields, origin, sequenceNumber: lastSequenceNumber + 1 });
  },
);

export const copyToMyAdhkarAtom = atom(null, (get, set, dhikr: ResolvedDhikr) => {
  const { title, repeatTarget, color, note, original, userText } = dhikr;
  const origin = original && { id: original.id, isEdited: userText !== null };
  if (set(addEntryAtom, { title, text: getPlainText(dhikr), repeatTarget, color, note }, origin))
    get(servicesAtom).toast.showMessage(get(localeAtom).t('adhkar.mine.copied'), 'success');
});

export const updateDhikrAtom = atom(
  null,
  (_get, set, { id, categoryId, original }: ResolvedDhikr, fields: EditableFields) => {
    const defaults = original && { ...original, text: resolveDhikrText(original).plainText };
    if (categoryId !== PERSONAL_CATEGORY_ID && defaults !== null) {
      set(overrides.getRecordAtom(id), createOverride(fields, defaults));
    } else {
      const origin = defaults && { id: defaults.id, isEdited: fields.text !== defaults.text };
      set(personalEntries.getRecordAtom(id), (entry) => entry && { ...entry, ...fields, origin });
    }
  },
);

const deleteEntryAtom = createDeleteAction(personalEntries, (get, { text }) => ({
  message: get(localeAtom).t('adhkar.reader.deleted'),
  title: text,
}));

/** Deletes a dhikr and offers Undo. A catalog entry also returns with the defaults of its category. */
export const deleteDhikrAtom = atom(null, (get, set, { id, categoryId }: ResolvedDhikr) => {
  if (categoryId === PERSONAL_CATEGORY_ID) return set(deleteEntryAtom, id);
  const override = get(overrides.getRecordAtom(id));
  set(overrides.getRecordAtom(id), { ...override, isDeleted: true });
  set(pushUndoAtom, {
    message: get(localeAtom).t('adhkar.reader.deleted'),
    undoChange: () => set(overrides.getRecordAtom(id), override),
  });
});

export const moveDhikrAtom = atom(
  null,
  (get, set, categoryId: CategoryId, dhikrId: string, toIndex: number) => {
    const ids = get(getCategoryAdhkarAtom(categoryId)).map(({ id }) => id);
    if (ids[toIndex] !== dhikrId) set(orders.getRecordAtom(categoryId), moveId(ids, dhikrId, toIndex));
  },
);

export const restoreDefaultsAtom = atom(null, (_get, set, categoryId: AdhkarCategoryId) => {
  for (const { id } of listAdhkar(categoryId)) set(overrides.getRecordAtom(id), undefined);
  set(orders.getRecordAtom(categoryId), undefined);
  set(clearUndoStackAtom);
});

import * as v from 'valibot';

import { integerSchema, limitCodePoints, nonArraySchema } from '../storage/primitive-schemas';
import { targetSchema } from './form-fields';

export const MAX_PERSONAL_ENTRY_COUNT = 1000;
export const MAX_TEXT_LENGTH = 2000;
/** The limit for a text that was longer than MAX_TEXT_LENGTH in the catalog, such as a whole surah. */
export const MAX_LONG_TEXT_LENGTH = 5000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

export const DHIKR_COLORS = ['green', 'blue', 'purple', 'rose', 'orange'] as const;

export type DhikrColor = (typeof DHIKR_COLORS)[number];

const editableFieldsSchema = v.object({
  /** Absent if the user has written none. */
  title: v.optional(v.pipe(v.string(), v.nonEmpty(), limitCodePoints(MAX_TITLE_LENGTH))),
  text: v.pipe(v.string(), v.nonEmpty(), limitCodePoints(MAX_LONG_TEXT_LENGTH)),
  repeatTarget: targetSchema,
  color: v.nullable(v.picklist(DHIKR_COLORS)),
  note: v.pipe(v.string(), limitCodePoints(MAX_NOTE_LENGTH)),
});

/** The user's changes to a catalog entry. An absent field follows the catalog. */
export const overrideSchema = v.pipe(
  nonArraySchema,
  v.partial(v.object({ ...editableFieldsSchema.entries, isDeleted: v.boolean() })),
);

/** An entry of My Adhkar. */
export const personalEntrySchema = v.object({
  ...editableFieldsSchema.entries,
  /** Increases with each addition, and orders the entries that the user has not moved. */
  sequenceNumber: v.pipe(integerSchema, v.minValue(0)),
  /** The catalog entry that this one copies. Its current text replaces `text` until `isEdited` is true. */
  origin: v.nullable(v.object({ id: v.string(), isEdited: v.boolean() })),
});

export const orderSchema = v.array(v.string());

export type EditableFields = v.InferOutput<typeof editableFieldsSchema>;
export type Override = v.InferOutput<typeof overrideSchema>;
export type PersonalEntry = v.InferOutput<typeof personalEntrySchema>;

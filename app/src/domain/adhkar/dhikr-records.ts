import { z } from 'zod';

import { targetSchema } from './form-fields';

export const MAX_PERSONAL_ENTRY_COUNT = 1000;
export const MAX_TEXT_LENGTH = 2000;
/** The limit for a text that was longer than MAX_TEXT_LENGTH in the catalog, such as a whole surah. */
export const MAX_LONG_TEXT_LENGTH = 5000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;

export const DHIKR_COLORS = ['green', 'blue', 'purple', 'rose', 'orange'] as const;

export type DhikrColor = (typeof DHIKR_COLORS)[number];

const editableFieldsSchema = z.object({
  /** Absent if the user has written none. */
  title: z.string().min(1).max(MAX_TITLE_LENGTH).optional(),
  text: z.string().min(1).max(MAX_LONG_TEXT_LENGTH),
  repeatTarget: targetSchema,
  color: z.enum(DHIKR_COLORS).nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
});

/** The user's changes to a catalog entry. An absent field follows the catalog. */
export const overrideSchema = editableFieldsSchema.extend({ isDeleted: z.boolean() }).partial();

/** An entry of My Adhkar. */
export const personalEntrySchema = editableFieldsSchema.extend({
  /** Increases with each addition, and orders the entries that the user has not moved. */
  sequenceNumber: z.int().nonnegative(),
  /** The catalog entry that this one copies. Its current text replaces `text` until `isEdited` is true. */
  origin: z.object({ id: z.string(), isEdited: z.boolean() }).nullable(),
});

export const orderSchema = z.array(z.string());

export type EditableFields = z.infer<typeof editableFieldsSchema>;
export type Override = z.infer<typeof overrideSchema>;
export type PersonalEntry = z.infer<typeof personalEntrySchema>;

import { atom } from 'jotai/vanilla';

export const khatmahReminderMinuteAtom = atom((): number | null => null);

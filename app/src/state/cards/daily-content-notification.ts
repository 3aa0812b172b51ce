import { atom } from 'jotai/vanilla';

export const dailyContentNotificationTimeAtom = atom((): Date | null => null);

import type { Card } from '@remembrance/content/types/cards';

export type CardRoutes = {
  AssortedCards: undefined;
  DailyCards: undefined;
  /** `id` identifies a built-in, edited or personal dhikr. */
  ShareCard: Card | { kind: 'dhikr'; id: string };
};

import type { CategoryId } from '@remembrance/content/types/adhkar';

export type AdhkarRoutes = {
  /** Opens at `dhikrId`, or at the first unfinished dhikr. */
  AdhkarCategory: { categoryId: string; dhikrId?: string };
  /** Opens at `dhikrId`. */
  AdhkarOrder: { categoryId: CategoryId; dhikrId?: string };
  /** Edits `dhikrId`, or adds an entry to My Adhkar. */
  DhikrForm: { dhikrId?: string } | undefined;
  Ruqyah: undefined;
  Tasbih: { phraseId?: string } | undefined;
  /** Edits `phraseId`, or adds a phrase. */
  TasbihPhraseForm: { phraseId?: string } | undefined;
};

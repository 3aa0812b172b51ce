import { loadQuranMetadata } from '@remembrance/content/quran/surahs';
import { atom } from 'jotai/vanilla';

import { addCivilDays } from '../../domain/calendar/civil-date';
import { clipSpans, spliceSpans, type VerseSpan } from '../../domain/memorization/memorized-spans';
import {
  countSpannedPages,
  planRevision,
  rateRevision,
  suggestDailyPageCount,
  type Rating,
} from '../../domain/memorization/revision';
import { pushUndoAtom } from '../core/undo';
import { recordRevisedPagesAtom } from '../journal/record-activity';
import { todayAtom } from '../prayer/today';
import { paginationAtom } from '../quran/loaded-mushaf';
import { localeAtom } from '../settings/locale';
import { memorizationSettingsAtom } from './memorization-settings';
import { memorizedPageCountAtom, memorizedSpansAtom } from './memorized';

export const dailyPageCountAtom = atom(
  (get) => get(memorizationSettingsAtom).dailyPageCount ?? suggestDailyPageCount(get(memorizedPageCountAtom)),
);

/** The passage to revise next, or null if none is due. It is optional once today's revision is done. */
export const dueRevisionAtom = atom((get) =>
  planRevision(get(memorizedSpansAtom), {
    today: get(todayAtom),
    dailyPageCount: get(dailyPageCountAtom),
    pageStartIndexes: get(paginationAtom).pageStartIndexes,
    surahStartIndexes: loadQuranMetadata().surahStartIndexes,
  }),
);

export const hasRevisedTodayAtom = atom((get) =>
  get(memorizedSpansAtom).some(({ revisedDate }) => revisedDate === get(todayAtom)),
);

/** Null if it is done or nothing is due. */
export const todayRevisionAtom = atom((get) => (get(hasRevisedTodayAtom) ? null : get(dueRevisionAtom)));

/** The first day after today on which a passage is due. */
export const nextRevisionDateAtom = atom((get) => {
  const tomorrow = addCivilDays(get(todayAtom), 1);
  const [firstDueDate = tomorrow] = get(memorizedSpansAtom)
    .map(({ dueDate }) => dueDate)
    .sort();
  return firstDueDate > tomorrow ? firstDueDate : tomorrow;
});

/** Has no effect on a passage that was already rated today. */
export const finishRevisionAtom = atom(null, (get, set, span: VerseSpan, rating: Rating) => {
  const today = get(todayAtom);
  const previousSpans = clipSpans(get(memorizedSpansAtom), span);
  if (previousSpans.every(({ revisedDate }) => revisedDate === today)) return;
  set(memorizedSpansAtom, (spans) => rateRevision(spans, span, rating, today));
  const pageCount = countSpannedPages(span, get(paginationAtom).pageStartIndexes);
  set(recordRevisedPagesAtom, pageCount);
  set(pushUndoAtom, {
    message: get(localeAtom).t('memorization.revision.saved'),
    undoChange() {
      set(memorizedSpansAtom, (spans) => spliceSpans(spans, span, previousSpans));
      set(recordRevisedPagesAtom, -pageCount);
    },
  });
});

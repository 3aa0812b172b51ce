import { millisecondsInSecond } from 'date-fns/constants';
import { atom, type Getter } from 'jotai/vanilla';

import { getLongPassage, type ResolvedDhikr } from '../../domain/adhkar/resolved-dhikr';
import { clampNumber } from '../../domain/math/clamp-number';
import { servicesAtom } from '../core/services';
import { DOUBLE_TAP_INTERVAL_MS } from '../core/use-double-tap-guard';
import { recordRoutineAtom } from '../journal/record-activity';
import { decrementCountAtom, incrementCountAtom, isDhikrDone, readCount } from './counts';
import { getProgressAtom } from './progress';
import { isDhikrPending, type ReaderSession, type TapPause } from './reader-session';
import { estimateRepetitionSeconds } from './remaining-time';

/** Keeps a finished card at the touch position for longer than a double tap takes. */
export const ADVANCE_DELAY_MS = 400;

/** A fast reader takes this fraction of the estimated time. */
const FAST_PACE_FACTOR = 0.45;
const READING_PAUSE_RANGE_MS = { min: 1000, max: 10_000 };

/** Returns the shortest time in which `dhikr` can be said, within READING_PAUSE_RANGE_MS. */
function getReadingPauseMs(dhikr: ResolvedDhikr | null): number {
  const { min, max } = READING_PAUSE_RANGE_MS;
  if (dhikr === null || getLongPassage(dhikr) !== null) return min;
  const durationMs = estimateRepetitionSeconds(dhikr) * millisecondsInSecond * FAST_PACE_FACTOR;
  return clampNumber(durationMs, min, max);
}

const endPauseAtom = atom(null, (get, set, { pauseAtom }: ReaderSession) => {
  get(pauseAtom)?.cancelTimeout();
  set(pauseAtom, null);
});

interface PauseOptions {
  reason: TapPause['reason'];
  durationMs: number;
  onTimeout?: () => void;
}

const startPauseAtom = atom(
  null,
  (get, set, session: ReaderSession, { reason, durationMs, onTimeout }: PauseOptions) => {
    set(endPauseAtom, session);
    const cancelTimeout = get(servicesAtom).clock.scheduleTimeout(() => {
      set(session.pauseAtom, null);
      onTimeout?.();
    }, durationMs);
    set(session.pauseAtom, { reason, cancelTimeout });
  },
);

/** Ignores the second tap of a double tap on a button that closed the screen above the reader. */
export const pauseAfterReturnAtom = atom(null, (get, set, session: ReaderSession) => {
  if (get(session.pauseAtom) === null)
    set(startPauseAtom, session, { reason: 'returning', durationMs: DOUBLE_TAP_INTERVAL_MS });
});

/** Makes `dhikr`, which is in view, the current one, and expands it if it is done. */
export const selectDhikrAtom = atom(null, (get, set, session: ReaderSession, dhikr: ResolvedDhikr) => {
  set(endPauseAtom, session);
  if (isDhikrDone(get, dhikr)) set(session.expandedIdAtom, dhikr.id);
  set(session.selectionAtom, { dhikrId: dhikr.id, isInView: true });
});

/** Selects the next unfinished dhikr after `finishedId`, or else the first one that was skipped. */
const advanceAtom = atom(null, (get, set, session: ReaderSession, finishedId: string) => {
  const adhkar = get(session.adhkarAtom);
  const nextIndex = adhkar.findIndex(({ id }) => id === finishedId) + 1;
  const nextDhikr =
    [...adhkar.slice(nextIndex), ...adhkar].find((dhikr) => isDhikrPending(get, dhikr)) ?? null;
  set(session.selectionAtom, nextDhikr && { dhikrId: nextDhikr.id, isInView: false });
  set(startPauseAtom, session, { reason: 'reading', durationMs: getReadingPauseMs(nextDhikr) });
});

/** Adds up to `maxStep` repetitions to `dhikr`, even during a pause. Moves past a dhikr that is already done. */
export const countDhikrAtom = atom(
  null,
  (get, set, session: ReaderSession, dhikr: ResolvedDhikr, maxStep: number) => {
    const step = Math.min(maxStep, dhikr.repeatTarget - readCount(get, dhikr));
    const advanceSession = (): void => set(advanceAtom, session, dhikr.id);
    if (step === 0) return get(session.pauseAtom) === null ? advanceSession() : undefined;

    const { haptics } = get(servicesAtom);
    set(selectDhikrAtom, session, dhikr);
    set(incrementCountAtom, dhikr, step);
    if (!isDhikrDone(get, dhikr)) return haptics.playPattern('tap');

    const { isComplete } = get(getProgressAtom(session.categoryId));
    haptics.playPattern(isComplete ? 'completion' : 'success');
    if (isComplete) set(recordRoutineAtom, session.categoryId, true);
    set(session.expandedIdAtom, dhikr.id);
    set(session.completionsAtom, (completions) => [{ dhikrId: dhikr.id, step }, ...completions]);
    set(startPauseAtom, session, {
      reason: 'finishing',
      durationMs: ADVANCE_DELAY_MS,
      onTimeout: advanceSession,
    });
  },
);

export const markDoneAtom = atom(null, (get, set, session: ReaderSession, dhikr: ResolvedDhikr) => {
  if (get(session.pauseAtom)?.reason !== 'returning') set(countDhikrAtom, session, dhikr, dhikr.repeatTarget);
});

/** False while a tap may have been meant for what was on the screen before. */
export function acceptsTap(get: Getter, { pauseAtom }: ReaderSession): boolean {
  const pause = get(pauseAtom);
  return pause === null || pause.reason === 'finishing';
}

export const tapDhikrAtom = atom(null, (get, set, session: ReaderSession, dhikr: ResolvedDhikr) => {
  if (acceptsTap(get, session)) set(countDhikrAtom, session, dhikr, 1);
});

/** Returns the current dhikr if it has a count, or else the one that was finished last. */
export function findUndoTarget(get: Getter, session: ReaderSession): ResolvedDhikr | undefined {
  const currentDhikr = get(session.currentDhikrAtom);
  if (currentDhikr && readCount(get, currentDhikr) > 0) return currentDhikr;
  const lastId = get(session.completionsAtom)[0]?.dhikrId;
  return get(session.adhkarAtom).find((dhikr) => dhikr.id === lastId && isDhikrDone(get, dhikr));
}

export const undoCountAtom = atom(null, (get, set, session: ReaderSession) => {
  const dhikr = findUndoTarget(get, session);
  if (dhikr === undefined || get(session.pauseAtom)?.reason === 'returning') return;
  const isCurrent = dhikr === get(session.currentDhikrAtom);
  const completions = get(session.completionsAtom);
  const progressAtom = getProgressAtom(session.categoryId);
  const wasComplete = get(progressAtom).isComplete;
  set(decrementCountAtom, dhikr, completions.find(({ dhikrId }) => dhikrId === dhikr.id)?.step);
  if (wasComplete && !get(progressAtom).isComplete) set(recordRoutineAtom, session.categoryId, false);
  set(
    session.completionsAtom,
    completions.filter(({ dhikrId }) => dhikrId !== dhikr.id),
  );
  set(endPauseAtom, session);
  set(session.selectionAtom, { dhikrId: dhikr.id, isInView: isCurrent });
  get(servicesAtom).haptics.playPattern('selection');
});

import fc from 'fast-check';

import { createEvenTimings } from '../../../../dev/media/even-timings';
import { advanceSequence, createSequence, getCurrentStep } from '../recitation/passage-sequence';
import { CLOSED_PLAYBACK, getSequenceRange } from './playback-state';
import { reducePlayback } from './reduce-playback';

const SURAHS = [1, 2, 3];
const VERSE_COUNT = 4;
const DURATION_MS = 40_000;
const TIMINGS = Object.fromEntries(SURAHS.map((surah) => [surah, createEvenTimings(VERSE_COUNT, 10_000)]));

function createTrack(reciterId: string, surah: number) {
  return { reciterId, reciterName: { en: reciterId }, surah, durationMs: DURATION_MS };
}

const surahArbitrary = fc.constantFrom(...SURAHS);
const ayahArbitrary = fc.integer({ min: 1, max: VERSE_COUNT });
const stepArbitrary = fc
  .record({
    surah: surahArbitrary,
    firstAyah: ayahArbitrary,
    lastAyah: ayahArbitrary,
    passCount: fc.constantFrom(1, 2, null),
    hasPause: fc.boolean(),
  })
  .filter(({ firstAyah, lastAyah }) => firstAyah <= lastAyah);

/** Each returns an event that can occur in `state`, or a falsy value if its kind cannot. */
const EVENT_FACTORIES = {
  openSurah: (_state, { surah, ayah }) => ({
    type: 'opened',
    track: createTrack('timed', surah),
    ayah,
    sequence: null,
  }),
  openSequence: (_state, { steps }) => ({
    type: 'opened',
    track: createTrack('timed', steps[0].surah),
    ayah: steps[0].firstAyah,
    sequence: createSequence({ id: 'test', steps }, () => VERSE_COUNT),
  }),
  changeReciter: ({ track }, { hasTimings }) =>
    track && {
      type: 'reciterChanged',
      track: createTrack(hasTimings ? 'other' : 'untimed', track.surah),
      hasTimings,
    },
  completeLoad: ({ track, queue, loadNumber }, { isOnline }) =>
    track &&
    !queue && {
      type: 'loaded',
      loadNumber,
      queue: SURAHS.map((surah) => createTrack(track.reciterId, surah)),
      timingsBySurah: isOnline && track.reciterId !== 'untimed' ? TIMINGS : {},
      hasTimings: track.reciterId !== 'untimed',
    },
  failLoad: ({ queue, loadNumber }) => !queue && { type: 'failed', loadNumber, error: 'unavailable' },
  failEarlierLoad: ({ loadNumber }) => ({ type: 'failed', loadNumber: loadNumber - 1, error: 'unavailable' }),
  advancePosition: ({ track, queue, positionMs }, input) =>
    queue && {
      type: 'statusReported',
      state: 'playing',
      track,
      positionMs: Math.min(positionMs + input.positionMs, DURATION_MS),
    },
  skipOnLockScreen: ({ track, queue }) =>
    queue && {
      type: 'statusReported',
      state: 'playing',
      track: queue[track.surah % queue.length],
      positionMs: 0,
    },
  seekPosition: (_state, { positionMs }) => ({ type: 'seeked', positionMs }),
  setSleepTimer: (_state, { setting }) => ({ type: 'sleepTimerSet', setting }),
  pressControl: (_state, { type }) => ({ type }),
};

const inputArbitrary = fc.record({
  kind: fc.oneof(
    fc.constantFrom(...Object.keys(EVENT_FACTORIES)),
    fc.constantFrom('completeLoad', 'advancePosition'),
  ),
  type: fc.constantFrom('paused', 'resumed', 'sequenceCancelled', 'queueReleased', 'closed'),
  surah: surahArbitrary,
  ayah: ayahArbitrary,
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }),
  positionMs: fc.integer({ min: 0, max: DURATION_MS + 1000 }),
  setting: fc.constantFrom('off', 'endOfSurah', 1),
  hasTimings: fc.boolean(),
  isOnline: fc.constantFrom(true, true, true, false),
});

/** Calls `checkTransition` for each transition of random sessions, whose events are 10 seconds apart. */
function assertTransitions(checkTransition) {
  fc.assert(
    fc.property(fc.array(inputArbitrary, { maxLength: 60, size: 'max' }), (inputs) => {
      let previousState = CLOSED_PLAYBACK;
      inputs.forEach((input, index) => {
        const event = EVENT_FACTORIES[input.kind](previousState, input);
        if (!event) return;
        const { state, effects } = reducePlayback(Object.freeze(previousState), {
          ...event,
          timestamp: index * 10_000,
        });
        checkTransition({ previousState, event, state, effectTypes: effects.map(({ type }) => type) });
        previousState = state;
      });
    }),
  );
}

it('plays only with a queue and without an error', () => {
  assertTransitions(({ state }) => {
    if (state.status === 'playing') expect(state).toMatchObject({ queue: expect.any(Array), error: null });
  });
});

it('keeps a queued sequence within its current step', () => {
  assertTransitions(({ state }) => {
    if (!state.sequence || !state.queue) return;
    const { startMs, endMs } = getSequenceRange(state);
    expect(state.track.surah).toBe(getCurrentStep(state.sequence).surah);
    expect(state.positionMs).toBeGreaterThanOrEqual(startMs);
    expect(state.positionMs).toBeLessThan(endMs);
  });
});

it('never drops an unfinished repeat without a message', () => {
  assertTransitions(({ previousState: { sequence }, event, state, effectTypes }) => {
    const wasUnfinished =
      sequence?.steps.some(({ passCount }) => passCount !== 1) && advanceSequence(sequence);
    const isRequested = event.type === 'closed' || event.type === 'sequenceCancelled';
    if (wasUnfinished && !isRequested && !state.sequence) expect(effectTypes).toContain('reportRepeatEnded');
  });
});

it('starts and releases the audio player together with its queue', () => {
  assertTransitions(({ previousState, event, state, effectTypes }) => {
    expect(effectTypes.includes('startQueue')).toBe(!previousState.queue && state.queue !== null);
    if (previousState.queue && !state.queue && event.type !== 'queueReleased')
      expect(effectTypes).toContain('releasePlayer');
  });
});

it('does not control an audio player that holds another sound', () => {
  assertTransitions(({ state, effectTypes }) => {
    const controlTypes = effectTypes.filter((type) =>
      ['pause', 'resume', 'seek', 'skipToTrack'].includes(type),
    );
    if (!state.queue) expect(controlTypes).toEqual([]);
  });
});

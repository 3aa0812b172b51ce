import { createTestAlerts } from '../../../test/create-test-alerts';
import { createTestPlayer } from '../../../test/create-test-player';
import { decodeDay } from '../../domain/journal/month-record';
import { undoLastChangeAtom } from '../core/undo';
import { journalMonths } from '../journal/journal-records';
import { playingVerseAtom } from '../recitation/playing-verse';
import { nextDrillPassageAtom, startDrillAtom } from './drill';
import { updateMemorizationSettingsAtom } from './memorization-settings';
import { markMemorizedAtom, memorizedSpansAtom, unmarkMemorizedAtom } from './memorized';
import { finishRevisionAtom, todayRevisionAtom } from './revision';
import { revisionReminderAtom } from './revision-reminder';
import { getPassageSpan, getSurahSpan } from './verse-spans';

const AL_MULK = getSurahSpan(67);
const PASSAGE = { surah: 67, firstAyah: 1, lastAyah: 3 };

describe('a drill', () => {
  /** Returns what is heard in each 10 seconds, which is the length of a verse. */
  async function recordDrill(options) {
    const { store, audioPlayer, runAction, advanceSeconds } = await createTestPlayer();
    await runAction(updateMemorizationSettingsAtom, options);
    await runAction(startDrillAtom, PASSAGE);
    await advanceSeconds(5);
    const sounds = [];
    while (audioPlayer.status.state === 'playing' && sounds.length < 50) {
      sounds.push(audioPlayer.queue.isMuted ? 'pause' : store.get(playingVerseAtom).ayah);
      await advanceSeconds(10);
    }
    return sounds.join(' ');
  }

  it('plays each verse passCount times, then the range so far', async () => {
    expect(await recordDrill({ passCount: 2 })).toBe('1 1 2 2 1 2 3 3 1 2 3');
  });

  it('follows each single verse with a pause of its length', async () => {
    expect(await recordDrill({ passCount: 1, hasPause: true })).toBe('1 pause 2 pause 1 2 3 pause 1 2 3');
  });

  it('suggests the following verses once its passage is memorized', async () => {
    const { store, runAction } = await createTestPlayer();
    await runAction(startDrillAtom, PASSAGE);

    await runAction(markMemorizedAtom, getPassageSpan(PASSAGE));

    expect(store.get(nextDrillPassageAtom)).toEqual({ surah: 67, firstAyah: 4, lastAyah: 10 });
  });
});

describe('a revision', () => {
  async function memorizeAlMulk() {
    const app = await createTestAlerts({
      now: '2027-01-09T16:00:00+02:00',
      fakes: { notifications: { platform: 'android' } },
    });
    await app.runAction(markMemorizedAtom, AL_MULK);
    return app;
  }

  const countJournalPages = (store) =>
    store
      .get(journalMonths.recordsAtom)
      .flat()
      .reduce((total, row) => total + decodeDay(row).revisedPageCount, 0);

  it('is recorded in the journal once after a double tap', async () => {
    const { store, runAction } = await memorizeAlMulk();

    await runAction(finishRevisionAtom, AL_MULK, 'good');
    await runAction(finishRevisionAtom, AL_MULK, 'good');

    expect(countJournalPages(store)).toBe(3);
  });

  it('is due again, and out of the journal, after an undo', async () => {
    const { store, runAction } = await memorizeAlMulk();
    await runAction(finishRevisionAtom, AL_MULK, 'good');

    await runAction(undoLastChangeAtom);

    expect([store.get(todayRevisionAtom), countJournalPages(store)]).toEqual([AL_MULK, 0]);
  });

  it('keeps its schedule when a removal is undone', async () => {
    const { store, runAction } = await memorizeAlMulk();
    await runAction(finishRevisionAtom, AL_MULK, 'easy');
    await runAction(unmarkMemorizedAtom, AL_MULK);

    await runAction(undoLastChangeAtom);

    expect(store.get(memorizedSpansAtom)).toMatchObject([{ ...AL_MULK, dueDate: '2027-01-16' }]);
  });

  it.each([
    ['sounds while it is still to do', false, ['memorization']],
    ['is skipped once it is done', true, []],
  ])('has a reminder that %s', async (_description, isDone, expectedLinks) => {
    const { runAction, deliverUntil } = await memorizeAlMulk();
    await runAction(revisionReminderAtom, { isEnabled: true, minuteOfDay: 20 * 60 });

    if (isDone) await runAction(finishRevisionAtom, AL_MULK, 'good');

    const reminders = deliverUntil('2027-01-09T23:00:00+02:00', 'Quran revision');
    expect(reminders.map(({ link }) => link)).toEqual(expectedLinks);
  });
});

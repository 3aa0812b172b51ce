import { createStoredReminders } from '../../../../dev/fakes/alert/alert-scenarios';
import { USER_VALUES } from '../../../test/backup-fixtures';
import { createTestDevice } from '../../../test/create-test-device';
import { MAX_USER_REMINDER_COUNT } from '../../domain/reminders/reminder';
import { deleteDhikrAtom } from '../adhkar/edits';
import { getDhikrAtom } from '../adhkar/resolved-adhkar';
import { listBackedUpEntries } from '../backup/backup-records';
import { toggleCardLikeAtom } from '../cards/liked-cards';
import { undoLastChangeAtom } from '../core/undo';
import { deleteReminderAtom, reminderCollection, saveReminderAtom } from '../reminders/reminders';
import { deletePhraseAtom } from '../tasbih/phrases';
import { deletedRecordListAtom } from './deleted-records';

const { card } = USER_VALUES['likedCards/verse-2-152'];
const storedValues = { ...USER_VALUES, tasbihPhrases: [{ id: 'phrase', text: 'Phrase', target: 33 }] };
const listTitles = ({ store }) => store.get(deletedRecordListAtom).map(({ title }) => title);

it('undoes consecutive deletions of an entry, a reminder, a like and a phrase', async () => {
  const { store } = await createTestDevice({ storedValues });
  const expectedEntries = Object.fromEntries(listBackedUpEntries(store.get));
  store.set(deleteDhikrAtom, store.get(getDhikrAtom('entry-0')));
  store.set(deleteReminderAtom, 'kahf');
  store.set(toggleCardLikeAtom, card);
  store.set(deletePhraseAtom, 'phrase');

  for (let count = 0; count < 4; count++) store.set(undoLastChangeAtom);

  expect(Object.fromEntries(listBackedUpEntries(store.get))).toEqual(expectedEntries);
});

it.each([
  [30 * 24, ['Read Al-Kahf']],
  [30 * 24 + 1, []],
])('lists, %d hours after a deletion and a relaunch, %j', async (hourCount, expectedTitles) => {
  const device = await createTestDevice({ storedValues });
  device.store.set(deleteReminderAtom, 'kahf');
  const relaunchedDevice = await device.relaunchApp();

  await relaunchedDevice.runBackgroundTaskAfter(hourCount);

  expect(listTitles(relaunchedDevice)).toEqual(expectedTitles);
});

it('does not list a card that is liked again', async () => {
  const device = await createTestDevice({ storedValues });
  device.store.set(toggleCardLikeAtom, card);

  device.store.set(toggleCardLikeAtom, card);

  expect(listTitles(device)).toEqual([]);
});

it('keeps listing a record whose collection has no room for it', async () => {
  const ids = Array.from({ length: MAX_USER_REMINDER_COUNT }, (_, index) => `reminder-${index}`);
  const device = await createTestDevice({
    storedValues: createStoredReminders(Object.fromEntries(ids.map((id) => [id, {}]))),
  });
  const reminder = device.store.get(reminderCollection.getRecordAtom('reminder-0'));
  device.store.set(deleteReminderAtom, 'reminder-0');
  device.store.set(saveReminderAtom, { ...reminder, id: 'added' });

  device.store.set(undoLastChangeAtom);

  expect(listTitles(device)).toEqual(['reminder-0']);
});

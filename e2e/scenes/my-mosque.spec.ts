import {
  createAmbiguousCsv,
  createFaultyCsv,
  createLateFajrCsv,
  createMosqueValues,
  createStoredTimetable,
  createUndatedCsv,
} from '../../app/test/mosque-fixtures';
import { defineScene, type SceneContext } from '../support/define-scene';

const storedValues = createMosqueValues({
  timetable: createStoredTimetable(),
  iqamahRules: { asr: { kind: 'delay', minutes: 20 }, jumuah: { kind: 'fixed', minuteOfDay: 750 } },
  alertLeadMinutes: { asr: 10 },
});
const FRIDAY_AT_ASR = { now: '2027-01-29T13:20:00Z', storedValues };

async function previewFile({ openApp, pressControl, t }: SceneContext, pickedText: string) {
  await openApp('mosque/import', { fakes: { backupFiles: { pickedText, pickedFileName: 'timetable.csv' } } });
  await pressControl(t('timetableImport.chooseFile'));
}

defineScene('my-mosque-home', ({ openApp }) => openApp('', FRIDAY_AT_ASR));
defineScene('my-mosque-prayer-tab', ({ openApp }) =>
  openApp('prayer', { now: '2027-01-08T13:04:00Z', storedValues }),
);
defineScene('my-mosque-duha', async ({ openApp, page, t }) => {
  await openApp('prayer', { storedValues: { showsDaytimeIntervals: true } });
  await page.getByText(t('prayer.intervals.names.setting')).scrollIntoViewIfNeeded();
});
defineScene('my-mosque', ({ openApp }) => openApp('mosque', { storedValues }));
defineScene('my-mosque-iqamah', async ({ openApp, pressControl, t }) => {
  await openApp('mosque', { storedValues });
  await pressControl(t('prayer.names.asr'));
});
defineScene('my-mosque-import-refused', (context) => previewFile(context, '%PDF-1.7'));
defineScene('my-mosque-import-paste', async ({ openApp, pressControl, page, t }) => {
  await openApp('mosque/import');
  await pressControl(t('timetableImport.paste'));
  await page.getByLabel(t('timetableImport.pasteLabel')).fill(createAmbiguousCsv());
});
defineScene('my-mosque-import-question', (context) => previewFile(context, createUndatedCsv()));
defineScene('my-mosque-import-late-fajr', (context) => previewFile(context, createLateFajrCsv()));
defineScene('my-mosque-import-faults', (context) => previewFile(context, createFaultyCsv()));
defineScene('my-mosque-import-times', async (context) => {
  await previewFile(context, createFaultyCsv());
  await context.page
    .getByText(context.t('timetableImport.faults.maghribBeforeSunset'))
    .nth(1)
    .scrollIntoViewIfNeeded();
});
defineScene('my-mosque-import-column', async (context) => {
  await previewFile(context, createFaultyCsv());
  await context.pressControl('Zuhr');
});
defineScene('my-mosque-import-saved', async (context) => {
  await previewFile(context, createFaultyCsv());
  await context.pressControl(context.t('timetableImport.apply'));
});

import {
  createAmbiguousCsv,
  createFaultyCsv,
  createLateFajrCsv,
  createLondonMayCsv,
  createMosqueCsv,
  createMosqueValues,
  createStoredTimetable,
  createUndatedCsv,
  createUnmatchableCsv,
} from '../../app/test/mosque-fixtures';
import { defineScene, type SceneContext } from '../support/define-scene';

const storedValues = createMosqueValues({
  timetable: createStoredTimetable(),
  iqamahRules: { asr: { kind: 'delay', minutes: 20 }, jumuah: { kind: 'fixed', minuteOfDay: 750 } },
  alertLeadMinutes: { asr: 10 },
});
const FRIDAY_AT_ASR = { now: '2027-01-29T13:20:00Z', storedValues };

const LONDON_IN_MAY = { city: 'London', now: '2027-05-10T09:00:00Z' };
const OUTDATED_IQAMAH = {
  city: 'London',
  now: '2027-02-02T13:00:00Z',
  storedValues: createMosqueValues({ iqamahRules: { isha: { kind: 'fixed', minuteOfDay: 1080 } } }, 'London'),
};

async function previewFile({ openApp, pressControl, t }: SceneContext, pickedText: string, scenario = {}) {
  await openApp('mosque/import', {
    ...scenario,
    fakes: { backupFiles: { pickedText, pickedFileName: 'timetable.csv' } },
  });
  await pressControl(t('timetableImport.chooseFile'));
}

async function saveOtherMethod(context: SceneContext) {
  await previewFile(context, createLondonMayCsv({ method: 'MWL' }), LONDON_IN_MAY);
  await context.pressControl(context.t('timetableImport.apply'));
}

async function expandColumns(context: SceneContext) {
  await previewFile(context, createMosqueCsv());
  await context.pressControl(context.t('timetableImport.columnCount', { count: 8 }));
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
defineScene('my-mosque-iqamah-outdated', async ({ openApp, page, t }) => {
  await openApp('prayer', OUTDATED_IQAMAH);
  await page.getByText(t('iqamah.outdated')).scrollIntoViewIfNeeded();
});
defineScene('my-mosque-iqamah-outdated-sheet', async ({ openApp, page, t }) => {
  await openApp('prayer', OUTDATED_IQAMAH);
  await page.getByText(t('iqamah.outdated')).click();
});
defineScene('my-mosque-import-refused', (context) => previewFile(context, '%PDF-1.7'));
defineScene('my-mosque-import-paste', async ({ openApp, pressControl, page, t }) => {
  await openApp('mosque/import');
  await pressControl(t('timetableImport.paste'));
  await page.getByLabel(t('timetableImport.pasteLabel')).fill(createAmbiguousCsv());
});
defineScene('my-mosque-import-review', (context) => previewFile(context, createMosqueCsv()));
defineScene('my-mosque-import-madhab', (context) =>
  previewFile(context, createLondonMayCsv({ madhab: 'hanafi' }), LONDON_IN_MAY),
);
defineScene('my-mosque-import-deviation', saveOtherMethod);
defineScene('my-mosque-import-unmatchable', async (context) => {
  await previewFile(context, createUnmatchableCsv(), LONDON_IN_MAY);
  await context.pressControl(context.t('timetableImport.apply'));
});
defineScene('my-mosque-deviation', ({ openApp }) => {
  const timetable = createStoredTimetable([
    { date: '2027-05-31', times: { start: { fajr: 65 }, iqamah: {} } },
  ]);
  return openApp('mosque', { ...LONDON_IN_MAY, storedValues: createMosqueValues({ timetable }, 'London') });
});
defineScene('my-mosque-import-match', async (context) => {
  await saveOtherMethod(context);
  await context.pressControl(context.t('mosque.title'));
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
defineScene('my-mosque-import-columns', expandColumns);
defineScene('my-mosque-import-column', async (context) => {
  await expandColumns(context);
  await context.pressControl('Zuhr');
});
defineScene('my-mosque-import-saved', async (context) => {
  await previewFile(context, createFaultyCsv());
  await context.pressControl(context.t('timetableImport.apply'));
});

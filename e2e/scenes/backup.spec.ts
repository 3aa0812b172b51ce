import { createBackupText, createRemoteBackups, SESSION, USER_VALUES } from '../../app/test/backup-fixtures';
import { defineScene, type SceneContext } from '../support/define-scene';

const openSignedIn = ({ openApp }: SceneContext, fakes = {}) =>
  openApp('backup', { fakes: { sessionStore: { session: SESSION }, ...fakes } });

async function submitEmail(
  { openApp, page, pressControl, t }: SceneContext,
  email = SESSION.email,
  fakes = {},
) {
  await openApp('backup', { fakes });
  await pressControl(t('backup.introduction.signIn'));
  await page.getByLabel(t('backup.email.label'), { exact: true }).fill(email);
  await pressControl(t('backup.email.send'));
}

async function importFile({ openApp, pressControl, t }: SceneContext, pickedText: string) {
  await openApp('backup', { fakes: { backupFiles: { pickedText } } });
  await pressControl(t('backup.file.import'));
}

defineScene('backup-signed-out', ({ openApp }) => openApp('backup'));
defineScene('backup-email-invalid', (context) => submitEmail(context, 'name@example'));
defineScene('backup-email-unavailable', (context) =>
  submitEmail(context, SESSION.email, { backupAccount: { errorCode: 'serverUnavailable' } }),
);
for (const [state, code] of [
  ['partial', '40718'],
  ['wrong', '11111111'],
]) {
  defineScene(`backup-code-${state}`, async (context) => {
    await submitEmail(context);
    await context.page.getByLabel(context.t('backup.code.label')).fill(code);
  });
}

defineScene('backup-signed-in', (context) => openSignedIn(context));
defineScene('backup-running', async (context) => {
  await openSignedIn(context);
  await context.page.getByText(context.t('calendar.today')).last().waitFor();
  await context.page.evaluate(() => {
    window.fakes.backupStore.isHanging = true;
  });
  await context.pressControl(context.t('backup.backUpNow'));
});
defineScene('backup-offline', (context) =>
  openSignedIn(context, { backupStore: { errorCode: 'unreachable' }, network: { isConnected: false } }),
);
defineScene('backup-conflict', (context) =>
  openSignedIn(context, { backupStore: createRemoteBackups(createBackupText()) }),
);
defineScene('backup-conflict-long-count', ({ openApp }) => {
  const text = createBackupText({ 'tasbihTallies/phrase': { sessionCount: 0, lifetimeCount: 1_234_567 } });
  return openApp('backup', {
    displaySettings: { textScalePercent: 130 },
    fakes: { sessionStore: { session: SESSION }, backupStore: createRemoteBackups(text) },
  });
});
defineScene('backup-replace', async (context) => {
  await openSignedIn(context, { backupStore: createRemoteBackups(createBackupText()) });
  await context.pressControl(context.t('backup.conflict.replace'));
});
defineScene('backup-newer-version', (context) =>
  openSignedIn(context, { backupStore: createRemoteBackups(createBackupText({}, { schemaVersion: 999 })) }),
);
defineScene('backup-previous-list', async (context) => {
  await openSignedIn(context, { backupStore: createRemoteBackups(...Array(3).fill(createBackupText())) });
  await context.pressControl(context.t('backup.restore.previous'));
});
defineScene('backup-delete-account', async (context) => {
  await openSignedIn(context);
  await context.pressControl(context.t('backup.account.delete'));
});

defineScene('backup-restore-damaged-entry', (context) =>
  importFile(context, createBackupText({ ...USER_VALUES, 'adhkarEntries/invalid': {} })),
);
defineScene('backup-restore-storage-full', async (context) => {
  await importFile(context, createBackupText());
  await context.page.evaluate(() => {
    window.fakes.storage.isFull = true;
  });
  await context.pressControl(context.t('backup.restore.confirm'));
});
defineScene('backup-import-invalid', (context) => importFile(context, 'Shopping list'));

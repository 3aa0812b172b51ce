import { createBackupText, createRemoteBackups, SESSION, USER_VALUES } from '../../app/test/backup-fixtures';
import { defineScene, type SceneContext } from '../support/define-scene';

const openSignedIn = ({ openApp }: SceneContext, fakes = {}) =>
  openApp('backup', { fakes: { sessionStore: { session: SESSION }, ...fakes } });

async function submitEmail({ openApp, page, pressControl, t }: SceneContext, email = SESSION.email) {
  await openApp('backup');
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
defineScene('backup-offline', (context) =>
  openSignedIn(context, { backupStore: { errorCode: 'unreachable' }, network: { isConnected: false } }),
);
defineScene('backup-conflict', (context) =>
  openSignedIn(context, { backupStore: createRemoteBackups(createBackupText()) }),
);
defineScene('backup-replace', async (context) => {
  await openSignedIn(context, { backupStore: createRemoteBackups(createBackupText()) });
  await context.pressControl(context.t('backup.conflict.replace'));
});
defineScene('backup-newer-version', (context) =>
  openSignedIn(context, { backupStore: createRemoteBackups(createBackupText({}, { schemaVersion: 2 })) }),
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
defineScene('backup-import-invalid', (context) => importFile(context, 'Shopping list'));

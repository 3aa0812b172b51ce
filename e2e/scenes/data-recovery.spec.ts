import { createBackupText, createRemoteBackups, SESSION } from '../../app/test/backup-fixtures';
import { defineScene } from '../support/define-scene';

const SIGNED_IN = { sessionStore: { session: SESSION } };
const CONFLICTING = { ...SIGNED_IN, backupStore: createRemoteBackups(createBackupText()) };

const DELETED_TITLES = {
  en: [
    'A supplication for my parents, to say after each of the five prayers',
    'Read Al-Kahf',
    'Al-Baqarah 2:152',
  ],
  ar: ['دعاء للوالدين بعد كل صلاة من الصلوات الخمس وعند السحر', 'قراءة الكهف', 'البقرة ١٥٢'],
};

function createRecoveryValues(language: string) {
  const deletedRecords = ['adhkarEntries', 'reminders', 'likedCards'].map((collectionKey, index) => [
    `deletedRecords/${index}`,
    {
      collectionKey,
      id: 'deleted',
      text: '',
      title: (DELETED_TITLES[language] ?? DELETED_TITLES.en)[index],
      deletedAt: `2027-01-0${9 - index}T08:00:00Z`,
    },
  ]);
  const copies = ['2027-01-09T11:30:00Z', '2027-01-02T18:05:00Z'].map((createdAt) => ({
    createdAt,
    keyPrefix: createdAt,
    dataHash: null,
  }));
  return { ...Object.fromEntries(deletedRecords), rollbackCreatedAt: copies };
}

defineScene('recovery-copies', async ({ openApp, page, t, language }) => {
  await openApp('backup', { fakes: SIGNED_IN, storedValues: createRecoveryValues(language) });
  await page.getByText(t('backup.account.delete')).scrollIntoViewIfNeeded();
});
defineScene('recovery-deleted', ({ openApp, language }) =>
  openApp('backup/deleted', { storedValues: createRecoveryValues(language) }),
);
defineScene('recovery-deleted-empty', ({ openApp }) => openApp('backup/deleted'));
defineScene('recovery-undo-bar', async ({ openApp, page, t }) => {
  const likes = [1, 2, 3].map((ayah) => [
    `likedCards/verse-94-${ayah}`,
    { card: { kind: 'verse', surah: 94, ayah }, likedAt: '2027-01-05T08:00:00Z' },
  ]);
  await openApp('cards/today', { storedValues: Object.fromEntries(likes) });
  await page.getByText(t('cards.tabs.liked'), { exact: true }).click();
  await page
    .getByRole('button', { name: t('cards.unlike') })
    .first()
    .click();
});

defineScene('recovery-home-paused', async ({ openApp, page, t }) => {
  await openApp('', { fakes: CONFLICTING });
  await page.getByText(t('backup.notice.review')).scrollIntoViewIfNeeded();
});
defineScene('recovery-home-reset', async ({ openApp, page, t }) => {
  await openApp('', { storedValues: { replacedInvalidKeys: ['prayerSettings'] } });
  await page.getByText(t('backup.damage.restore')).scrollIntoViewIfNeeded();
});

for (const [state, fakes] of Object.entries({ empty: SIGNED_IN, found: CONFLICTING })) {
  defineScene(`recovery-first-launch-${state}`, async ({ openApp, pressControl, t }) => {
    await openApp('', { isFirstLaunch: true, fakes });
    await pressControl(t('onboarding.restoreBackup'));
  });
}

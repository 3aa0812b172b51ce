import { addSpan } from '../../app/src/domain/memorization/memorized-spans';
import { DEFAULT_READER_SETTINGS } from '../../app/src/domain/quran/reader-settings';
import { getJuzSpan, getSurahSpan } from '../../app/src/state/memorization/verse-spans';
import { defineScene, type SceneContext } from '../support/define-scene';
import { createMadinahFakes } from '../support/madinah-files';

const LATER_SPANS = [getSurahSpan(1), getSurahSpan(18), getSurahSpan(36), getJuzSpan(30)].reduce(
  (spans, span) => addSpan(spans, span, '2027-01-12'),
  [],
);

let fakesPromise: ReturnType<typeof createMadinahFakes> | undefined;

async function openMemorization({ openApp }: SceneContext, mode = 'mushaf', link = 'memorization') {
  fakesPromise ??= createMadinahFakes([562]);
  await openApp(link, {
    fakes: await fakesPromise,
    storedValues: {
      memorizedSpans: addSpan(LATER_SPANS, getSurahSpan(67), '2027-01-09'),
      weakVerses: [3, 8].map((ayah) => ({ surah: 67, ayah })),
      memorizationSettings: {
        dailyPageCount: null,
        passCount: 5,
        hasPause: true,
        drillPassage: { surah: 68, firstAyah: 1, lastAyah: 16 },
      },
      quranReaderSettings: { ...DEFAULT_READER_SETTINGS, mode },
    },
  });
}

async function startRecall(context: SceneContext, mode: string, actions: string[]) {
  await openMemorization(context, mode);
  for (const action of ['title', ...actions])
    await context.pressControl(new RegExp(`^${context.t(`memorization.recall.${action}`)}$`));
}

defineScene('memorization-empty', ({ openApp }) => openApp('memorization'));
defineScene('memorization-overview', openMemorization);
defineScene('memorization-mark', async (context) => {
  await openMemorization(context);
  await context.pressControl(context.t('memorization.markPassages'));
});
defineScene('memorization-learn', async (context) => {
  await openMemorization(context);
  await context.pressControl(context.t('memorization.learn.method', { count: 5 }));
});
defineScene('memorization-weak-verses', async (context) => {
  await openMemorization(context);
  await context.pressControl(context.t('memorization.weak.title'));
});
defineScene('memorization-recall-mushaf', (context) =>
  startRecall(context, 'mushaf', ['showVerse', 'showVerse', 'nextWord', 'showVerse', 'showVerse']),
);
defineScene('memorization-recall-verses', (context) =>
  startRecall(context, 'verses', ['showVerse', 'nextWord', 'nextWord']),
);
defineScene('memorization-rating', (context) => startRecall(context, 'mushaf', ['finish']));
defineScene('memorization-revised', async (context) => {
  await startRecall(context, 'mushaf', ['finish']);
  await context.pressControl(context.t('memorization.revision.ratings.good'));
});
defineScene('memorization-selection', async (context) => {
  const { pressControl, page, t } = context;
  const pressVerse = (ayah: number) => pressControl(new RegExp(`^${t('quran.verse', { ayah })}[,،]`), 'link');
  await openMemorization(context, 'mushaf', 'quran/67');
  await pressVerse(1);
  await page.getByRole('dialog').waitFor();
  await pressControl(t('recitation.selectVerses'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await pressVerse(4);
});

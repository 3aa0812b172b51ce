import { getDhikr } from '@remembrance/content/adhkar/catalog';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';

import { DEFAULT_APPEARANCE } from '../../app/src/domain/appearance/appearance';
import { defineScene } from '../support/define-scene';
import { expect } from '../support/fixtures';

const TASBIH_SESSION = {
  storedValues: { 'tasbihTallies/praise-subhanallah': { sessionCount: 87, lifetimeCount: 12_408 } },
};

defineScene('tasbih', ({ openApp }) => openApp('tasbih', TASBIH_SESSION));
defineScene('tasbih-sequence', ({ openApp }) =>
  openApp('tasbih?phraseId=sequence-takbir', {
    storedValues: { 'tasbihSequenceTapCounts/sequence-takbir': 45 },
  }),
);
defineScene('tasbih-long-phrase', async ({ openApp, page, t }) => {
  await openApp('tasbih?phraseId=praise-salawat', {
    storedValues: { appearance: { ...DEFAULT_APPEARANCE, backgroundId: 'dunes' } },
  });
  await page.getByText(t('tasbih.rounds'), { exact: true }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 0.95 });
  await page.getByText(resolveDhikrText(getDhikr('praise-salawat')).text).scrollIntoViewIfNeeded();
});
defineScene('tasbih-phrases', async ({ openApp, page, pressControl, t }) => {
  await openApp('tasbih', TASBIH_SESSION);
  await pressControl(t('tasbih.menu'));
  await pressControl(t('tasbih.allPhrases'));
  await page.getByRole('heading', { name: t('tasbih.allPhrases') }).waitFor();
});
defineScene('tasbih-form', async ({ openApp, pressControl, t }) => {
  await openApp('tasbih');
  await pressControl(t('tasbih.editPhrase'));
});
defineScene('tasbih-empty', ({ openApp }) => openApp('tasbih', { storedValues: { tasbihPhrases: [] } }));
defineScene('tasbih-reset', async ({ openApp, pressControl, t }) => {
  await openApp('tasbih', TASBIH_SESSION);
  await pressControl(t('tasbih.reset'));
});
defineScene('tasbih-delete', async ({ openApp, page, pressControl, t }) => {
  await openApp('tasbih', TASBIH_SESSION);
  await pressControl(t('tasbih.menu'));
  await pressControl(t('tasbih.deletePhrase'));
  await page.getByText(t('tasbih.deleteMessage')).waitFor();
});
defineScene('tasbih-limit', async ({ openApp, pressControl, t }) => {
  const tasbihPhrases = Array.from({ length: 50 }, (_, index) => ({
    id: `phrase-${index}`,
    text: `${index}`,
    target: 33,
  }));
  await openApp('tasbih', { storedValues: { tasbihPhrases } });
  await pressControl(t('tasbih.addPhrase'));
});

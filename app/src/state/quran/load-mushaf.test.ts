import { createTestDevice } from '../../../test/create-test-device';
import { createMushafFakes } from '../../../test/mushaf-fixtures';
import { getEditionDirectory } from '../../domain/downloads/download-paths';
import { DEFAULT_MUSHAF_ID } from '../../domain/quran/mushaf-settings';
import { refreshEditionCatalogAtom } from '../editions/edition-catalog';
import { removeEditionAtom } from '../editions/edition-downloads';
import { loadMushafAtom, loadPageFontAtom } from './load-mushaf';
import { getPageFontFamilyAtom } from './loaded-mushaf';

const PAGE = 3;

async function loadPage(store) {
  await store.set(loadMushafAtom);
  await store.set(loadPageFontAtom, PAGE);
}

describe('a page whose mushaf was deleted after its font had loaded', () => {
  async function deleteLoadedMushaf() {
    const device = await createTestDevice({ fakes: createMushafFakes() });
    await device.store.set(refreshEditionCatalogAtom);
    await loadPage(device.store);
    device.store.set(removeEditionAtom, DEFAULT_MUSHAF_ID);
    return device;
  }

  it('is no longer drawn in that font', async () => {
    const { store } = await deleteLoadedMushaf();

    expect(store.get(getPageFontFamilyAtom(PAGE))).toBeNull();
  });

  it('downloads the font again before it uses it', async () => {
    const { store, services } = await deleteLoadedMushaf();

    await loadPage(store);

    expect(store.get(getPageFontFamilyAtom(PAGE))).toBe('mushaf-madinah-p3');
    expect(services.mediaFiles.listPaths(getEditionDirectory(DEFAULT_MUSHAF_ID))).toContainEqual(
      expect.stringMatching(/p3\.ttf$/),
    );
  });
});

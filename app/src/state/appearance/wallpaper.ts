import { atom } from 'jotai/vanilla';
import { atomWithRefresh } from 'jotai/vanilla/utils';

import { servicesAtom } from '../core/services';
import { appearanceAtom, updateAppearanceAtom } from './appearance';

export const photoUriAtom = atomWithRefresh((get) => get(servicesAtom).backgroundPhoto.findPhotoUri());

/** Null for no wallpaper, which includes a photo that this phone lacks after a restore. */
export const wallpaperAtom = atom((get) => {
  const { backgroundId } = get(appearanceAtom);
  if (backgroundId === 'none') return null;
  if (backgroundId !== 'photo') return { kind: 'builtIn', id: backgroundId } as const;
  const uri = get(photoUriAtom);
  return uri === null ? null : ({ kind: 'photo', uri } as const);
});

export type PhotoPickResult = 'picked' | 'cancelled' | 'failed';

export const pickBackgroundPhotoAtom = atom(null, async (get, set): Promise<PhotoPickResult> => {
  try {
    if (!(await get(servicesAtom).backgroundPhoto.pickPhoto())) return 'cancelled';
  } catch (error) {
    get(servicesAtom).logger.logWarning('pickPhoto failed', error);
    return 'failed';
  }
  set(photoUriAtom);
  set(updateAppearanceAtom, { backgroundId: 'photo' });
  return 'picked';
});

export const removeBackgroundPhotoAtom = atom(null, (get, set) => {
  get(servicesAtom).backgroundPhoto.deletePhoto();
  set(photoUriAtom);
  set(updateAppearanceAtom, { backgroundId: 'none' });
});

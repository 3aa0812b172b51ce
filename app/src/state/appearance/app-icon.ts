import { atom } from 'jotai/vanilla';
import { atomWithRefresh } from 'jotai/vanilla/utils';

import type { AppIconId } from '../../domain/appearance/appearance';
import { servicesAtom } from '../core/services';
import { localeAtom } from '../settings/locale';
import { repositoryAtom } from '../storage/repository';
import { appearanceAtom, updateAppearanceAtom } from './appearance';

/** The icon that the user chose, on this phone or in a restored backup. */
export const preferredIconIdAtom = atom((get) => get(appearanceAtom).iconId);

/** The icon that the phone's home screen shows. */
export const installedIconIdAtom = atomWithRefresh((get) => get(servicesAtom).appIcon.getIconId());

export const installPreferredIconAtom = atom(null, async (get, set) => {
  const { appIcon, toast, logger } = get(servicesAtom);
  // The change may close the app.
  await get(repositoryAtom).flushWrites();
  const iconId = get(preferredIconIdAtom);
  if (iconId === appIcon.getIconId()) return;
  try {
    await appIcon.setIcon(iconId);
    set(installedIconIdAtom);
  } catch (error) {
    logger.logWarning(`setIcon failed for iconId=${iconId}`, error);
    set(updateAppearanceAtom, { iconId: appIcon.getIconId() });
    toast.showMessage(get(localeAtom).t('appearance.icon.failed'), 'error');
  }
});

export const chooseAppIconAtom = atom(null, (get, set, iconId: AppIconId) => {
  set(updateAppearanceAtom, { iconId });
  // Where a change leaves the app open, the subscription of appearanceModule installs the icon.
  if (get(servicesAtom).appIcon.closesAppOnChange) void set(installPreferredIconAtom);
});

import { atom, type Getter } from 'jotai/vanilla';

import type { SharedFileType } from '../../services/backup-services';
import type { ViewImageOptions } from '../../services/device-services';
import { localeAtom } from '../settings/locale';
import { servicesAtom } from './services';

async function reportShareFailure(get: Getter, sharing: Promise<void>): Promise<void> {
  try {
    await sharing;
  } catch (error) {
    const { logger, toast } = get(servicesAtom);
    logger.logWarning('The share sheet failed', error);
    toast.showMessage(get(localeAtom).t('common.shareFailed'), 'error');
  }
}

export const shareTextAtom = atom(null, (get, _set, text: string) =>
  reportShareFailure(get, get(servicesAtom).shareSheet.shareText(text)),
);

export const shareViewImageAtom = atom(null, (get, _set, view: object, options: ViewImageOptions) =>
  reportShareFailure(get, get(servicesAtom).shareSheet.shareViewImage(view, options)),
);

export const shareFileAtom = atom(
  null,
  (get, _set, fileName: string, text: string, mimeType: SharedFileType) =>
    reportShareFailure(get, get(servicesAtom).backupFiles.shareFile(fileName, text, mimeType)),
);

export const copyTextAtom = atom(null, async (get, _set, text: string) => {
  const { clipboard, toast } = get(servicesAtom);
  await clipboard.copyText(text);
  toast.showMessage(get(localeAtom).t('common.copied'), 'success');
});

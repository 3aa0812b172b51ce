import type { Translator } from '../i18n/translator';
import type { ControlLabels } from '../ui/theme';

export function createControlLabels(t: Translator): ControlLabels {
  return {
    back: t('common.back'),
    close: t('common.close'),
    cancel: t('common.cancel'),
    clear: t('common.clear'),
    increase: t('common.increase'),
    decrease: t('common.decrease'),
    discardTitle: t('common.discardTitle'),
    discardMessage: t('common.discardMessage'),
    discard: t('common.discard'),
    keepEditing: t('common.keepEditing'),
  };
}

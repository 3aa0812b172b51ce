import type { ReactNode } from 'react';

import { MAX_TIMETABLE_BYTES, MAX_TIMETABLE_DAY_COUNT } from '../../../domain/timetable-import/import-types';
import type { ImportFailure } from '../../../state/mosque/read-import';
import { useLocale } from '../../../state/settings/locale';
import { Banner } from '../../../ui/feedback/banner';

const LIMITS = { megabytes: MAX_TIMETABLE_BYTES / 1_000_000, days: MAX_TIMETABLE_DAY_COUNT };

export function FailureBanner({ failure, city }: { failure: ImportFailure; city: string }): ReactNode {
  const { t } = useLocale();
  return (
    <Banner
      tone="error"
      scaling="limited"
      title={t('timetableImport.errorTitle')}
      message={t(`timetableImport.errors.${failure}`, { ...LIMITS, city })}
    />
  );
}

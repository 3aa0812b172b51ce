import { useAtomValue } from 'jotai/react';
import { MosqueIcon } from 'phosphor-react-native/src/icons/Mosque';
import type { ReactNode } from 'react';

import type { DateRange } from '../../../domain/mosque/stored-timetable';
import { useRootNavigation } from '../../../routes/root-routes';
import { endDeviationAtom } from '../../../state/mosque/timetable-end';
import { useLocale } from '../../../state/settings/locale';
import { Banner } from '../../../ui/feedback/banner';
import { EmptyState } from '../../../ui/feedback/empty-state';
import { ScreenScrollView } from '../../../ui/screen/screen';
import { formatDeviation } from '../format-deviation';

/** The last step of an import. Warns if the times would move when the timetable ends. */
export function ImportSaved({ range }: { range: DateRange }): ReactNode {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const navigation = useRootNavigation();
  const deviation = useAtomValue(endDeviationAtom);
  const matchAction = { label: t('mosque.title'), onPress: () => navigation.replace('MosqueSettings') };
  return (
    <ScreenScrollView>
      {deviation && (
        <Banner
          message={formatDeviation(deviation, locale)}
          action={deviation.isMatchable ? matchAction : undefined}
        />
      )}
      <EmptyState
        icon={MosqueIcon}
        title={t('timetableImport.appliedTitle')}
        message={t('timetableImport.appliedMessage', {
          first: formatDate(range.first),
          last: formatDate(range.last),
        })}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    </ScreenScrollView>
  );
}

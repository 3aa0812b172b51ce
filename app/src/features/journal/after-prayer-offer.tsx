import { useAtomValue } from 'jotai/react';
import type { ReactNode } from 'react';

import { useRootNavigation } from '../../routes/root-routes';
import { suggestedCategoryIdAtom } from '../../state/adhkar/suggestion';
import { recentlyPrayedAtom } from '../../state/journal/prayer-log';
import { formatSalahNameOnDate } from '../../state/prayer/format-prayer-name';
import { useLocale } from '../../state/settings/locale';
import { BeadsIcon } from '../../ui/icons/beads-icon';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';

export function AfterPrayerOffer(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const reference = useAtomValue(recentlyPrayedAtom);
  if (reference === null) return null;
  return (
    <ListSection>
      <ListRow
        icon={BeadsIcon}
        title={t('journal.routines.after-prayer')}
        subtitle={t('journal.logged', { prayer: formatSalahNameOnDate(reference.prayer, reference.date, t) })}
        onPress={() => navigation.navigate('AdhkarCategory', { categoryId: 'after-prayer' })}
      />
    </ListSection>
  );
}

/** Omitted while Home's own suggestion is the same adhkar. */
export function HomeAfterPrayerOffer(): ReactNode {
  return useAtomValue(suggestedCategoryIdAtom) === 'after-prayer' ? null : <AfterPrayerOffer />;
}

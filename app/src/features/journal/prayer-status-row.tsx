import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PrayerReference } from '../../domain/notifications/notification-request';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { ListRow } from '../../ui/lists/list-row';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { GAP } from '../../ui/tokens/layout';
import { LabelledStatusChoices } from './prayer-log-choices';
import { PrayerMark } from './prayer-mark';
import { usePrayerLog } from './use-prayer-log';

/** One prayer of a day, with its status. It expands to the four statuses. */
export function PrayerStatusRow(reference: PrayerReference): ReactNode {
  const { t } = useLocale();
  const { prayerName, status, canLog } = usePrayerLog(reference);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!canLog) return <ListRow title={prayerName} subtitle={t('journal.notBegun')} />;
  return (
    <View style={isExpanded && styles.expanded}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={ROW_STYLE}>
        <RowContent
          title={prayerName}
          subtitle={t(status ? `journal.statuses.${status}` : 'journal.notLogged')}
        />
        {status && <PrayerMark kind={status} />}
        <Icon icon={isExpanded ? CaretUpIcon : CaretDownIcon} size={20} color="textSecondary" />
      </Touchable>
      {isExpanded && <LabelledStatusChoices reference={reference} onChosen={() => setIsExpanded(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ expanded: { paddingBottom: GAP } });

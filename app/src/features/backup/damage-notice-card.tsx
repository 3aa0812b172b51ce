import { useAtomValue, useSetAtom } from 'jotai/react';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { useLocale } from '../../state/settings/locale';
import { prayerSettingsAtom } from '../../state/settings/settings';
import { acknowledgeDamageAtom, damagedKeysAtom } from '../../state/storage/damaged-data';
import { Button } from '../../ui/controls/button';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { Card } from '../../ui/surfaces/card';
import { useBackupFormatters } from './use-backup-formatters';

function DamageNotice({ damagedKeys }: { damagedKeys: string[] }): ReactNode {
  const { t } = useLocale();
  const { navigate } = useRootNavigation();
  const { formatDataNames } = useBackupFormatters();
  const acknowledgeDamage = useSetAtom(acknowledgeDamageAtom);
  const kind = damagedKeys.includes(prayerSettingsAtom.definition.key) ? 'prayer' : 'other';
  return (
    <Card style={styles.card}>
      <View accessible role="alert" style={ROW_STYLE}>
        <RowContent
          icon={WarningCircleIcon}
          isDestructive
          title={t(`backup.damage.${kind}.title`)}
          subtitle={t(`backup.damage.${kind}.message`, { names: formatDataNames(damagedKeys) })}
        />
      </View>
      <Button label={t('backup.damage.restore')} onPress={() => navigate('Backup')} />
      <View style={styles.actions}>
        {kind === 'prayer' && (
          <Button
            variant="plain"
            label={t('backup.damage.checkSettings')}
            onPress={() => navigate('CalculationSettings')}
            style={styles.action}
          />
        )}
        <Button
          variant="plain"
          label={t('backup.damage.dismiss')}
          onPress={acknowledgeDamage}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

/** Reports stored data that could not be read and has been reset. */
export function DamageNoticeCard(): ReactNode {
  const damagedKeys = useAtomValue(damagedKeysAtom);
  return damagedKeys.length > 0 && <DamageNotice damagedKeys={damagedKeys} />;
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});

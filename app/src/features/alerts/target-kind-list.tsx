import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_KINDS, PHRASE_KINDS } from '../../domain/reminders/reminder';
import { useRootNavigation } from '../../routes/root-routes';
import { useTargetDescription } from '../../state/reminders/reminder-targets';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { ListRow } from '../../ui/lists/list-row';
import { ListSection } from '../../ui/lists/list-section';
import { Gradient } from '../../ui/ornaments/gradient';
import { StarPattern } from '../../ui/ornaments/star-pattern';
import { ArabicText } from '../../ui/text/arabic-text';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { HIGHLIGHT_GRADIENT, SKY_GRADIENTS } from '../../ui/tokens/colors';
import { CARD_PADDING, CARD_RADIUS, GAP } from '../../ui/tokens/layout';
import { TARGET_KIND_ICONS } from './reminder-icons';
import { useSelectTarget } from './use-select-target';

type PhraseKind = (typeof PHRASE_KINDS)[number];

/** The last color of a sky is too light for white text. */
const PHRASE_GRADIENTS: Record<PhraseKind, readonly string[]> = {
  istighfar: SKY_GRADIENTS.fajr.slice(0, -1),
  salawat: HIGHLIGHT_GRADIENT,
  glorification: SKY_GRADIENTS.dhuhr.slice(0, -1),
};

function PhraseTile({ kind }: { kind: PhraseKind }): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const selectTarget = useSelectTarget();
  const target = useMemo(() => ({ kind }), [kind]);
  const phrase = useTargetDescription(target)?.body;
  const title = t(`reminders.kinds.${kind}`);
  return (
    <Touchable aria-label={title} onPress={() => selectTarget(target)} style={styles.tile}>
      <Gradient colors={PHRASE_GRADIENTS[kind]} />
      <StarPattern color={colors.onArtwork} opacity={0.1} tileSize={48} />
      <View style={styles.titleRow}>
        <Icon icon={TARGET_KIND_ICONS[kind]} size={20} weight="duotone" color="onArtworkAccent" />
        <Text weight="medium" color="onArtwork" style={styles.title}>
          {title}
        </Text>
      </View>
      <ArabicText color="onArtwork">{phrase}</ArabicText>
    </Touchable>
  );
}

/** The first level of the choice of a reminder's target. */
export function TargetKindList(): ReactNode {
  const { t } = useLocale();
  const navigation = useRootNavigation();
  const selectTarget = useSelectTarget();
  return (
    <>
      {PHRASE_KINDS.map((kind) => (
        <PhraseTile key={kind} kind={kind} />
      ))}
      <ListSection title={t('reminders.form.otherTargets')}>
        {ITEM_KINDS.map((kind) => (
          <ListRow
            key={kind}
            icon={TARGET_KIND_ICONS[kind]}
            title={t(`reminders.kinds.${kind}`)}
            onPress={() => navigation.push('ReminderTarget', { kind })}
          />
        ))}
        <ListRow
          icon={TARGET_KIND_ICONS.custom}
          title={t('reminders.kinds.custom')}
          hasCaret={false}
          onPress={() => selectTarget({ kind: 'custom' })}
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 8, padding: CARD_PADDING, paddingBottom: GAP, borderRadius: CARD_RADIUS, overflow: 'hidden' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});

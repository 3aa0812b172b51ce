import { useAtomValue } from 'jotai/react';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { activeAlertProblemAtom } from '../../state/alerts/alert-status';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { CONTROL_RADIUS, GAP, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { useFixAlertProblem } from './use-fix-alert-problem';

interface AlertProblemLineProps {
  /** Leaves out the problems under which alerts still arrive, late or without sound. */
  showsOnlyBlocking?: boolean;
}

/** One line that names why alerts would be missed, and applies the fix. Renders nothing without a problem. */
export function AlertProblemLine({ showsOnlyBlocking = false }: AlertProblemLineProps): ReactNode {
  const { t } = useLocale();
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const problem = useAtomValue(activeAlertProblemAtom);
  const fixProblem = useFixAlertProblem();
  const isBlocking = problem !== 'soundBlocked' && problem !== 'inexactAlarms';
  if (problem === null || (showsOnlyBlocking && !isBlocking)) return null;
  return (
    <Touchable onPress={() => fixProblem(problem)} style={styles.line}>
      {!hasLargeText && <Icon icon={BellSlashIcon} size={18} weight="fill" color="error" />}
      <View style={styles.texts}>
        <Text variant="caption" style={styles.text}>
          {t(`alerts.problems.${problem}.title`)}
        </Text>
        <Text variant="caption" weight="medium" color="error" style={styles.text}>
          {t(`alerts.problems.${problem}.action`)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  line: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.errorContainer,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: GAP },
  text: { flexShrink: 1 },
}));

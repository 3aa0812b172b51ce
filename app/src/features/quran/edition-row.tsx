import type { Edition } from '@remembrance/content/types/edition';
import { useAtomValue } from 'jotai/react';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatByteCount } from '../../i18n/format-byte-count';
import type { Locale } from '../../i18n/locale';
import { isOnlineAtom } from '../../state/core/device';
import {
  getEditionStateAtom,
  getEditionStatusAtom,
  type EditionState,
} from '../../state/editions/edition-files';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { Text } from '../../ui/text/text';
import { useTheme } from '../../ui/theme';
import { EditionActions } from './edition-actions';

const ICONS_BY_ROLE = {
  radio: { selected: CheckCircleIcon, unselected: CircleIcon },
  checkbox: { selected: CheckSquareIcon, unselected: SquareIcon },
};

function formatStatus(
  { status, byteCount, storedByteCount }: EditionState,
  isOnline: boolean,
  locale: Locale,
): string {
  const { t, formatDetails } = locale;
  const total = formatByteCount(byteCount, locale);
  const progress = t('downloads.sizeOfTotal', { size: formatByteCount(storedByteCount, locale), total });
  switch (status) {
    case 'active':
      return progress;
    case 'waitingForWifi':
      return formatDetails([t('downloads.wifi.waiting'), total]);
    case 'paused':
      return formatDetails([t('downloads.status.paused'), progress]);
    case 'unavailable':
      return t(isOnline ? 'editions.downloadFailed' : 'downloads.status.offline');
    case 'storageFull':
    case 'ready':
      return formatDetails([t(`downloads.status.${status}`), total]);
    default:
      return storedByteCount > 0 ? progress : total;
  }
}

/** The size of a downloadable edition, or the state of its download. */
export function EditionStatusText({ edition }: { edition: Edition }): ReactNode {
  const locale = useLocale();
  const state = useAtomValue(getEditionStateAtom(edition.id));
  const isOnline = useAtomValue(isOnlineAtom);
  if (edition.delivery === 'bundled') return null;
  const isFailed = state.status === 'storageFull' || (state.status === 'unavailable' && isOnline);
  return (
    <Text variant="caption" color={isFailed ? 'error' : 'accentText'} role={isFailed ? 'alert' : undefined}>
      {formatStatus(state, isOnline, locale)}
    </Text>
  );
}

interface EditionRowProps {
  edition: Edition;
  title: string;
  subtitle?: string;
  /** Follows the texts. Omitted with large text and during a download, which need the width. */
  annotation?: ReactNode;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onSelect: () => void;
}

/** An edition to choose, with the controls of its download. */
export function EditionRow({
  edition,
  title,
  subtitle,
  annotation,
  role,
  isSelected,
  onSelect,
}: EditionRowProps): ReactNode {
  const { hasLargeText } = useTheme();
  const status = useAtomValue(getEditionStatusAtom(edition.id));
  const showsAnnotation = !hasLargeText && (status === 'remote' || status === 'ready');
  return (
    <View style={!hasLargeText && styles.container}>
      <Touchable
        role={role}
        aria-checked={isSelected}
        onPress={() => onSelect()}
        style={[ROW_STYLE, !hasLargeText && styles.choice]}
      >
        {isSelected ? (
          <Icon icon={ICONS_BY_ROLE[role].selected} size={24} weight="fill" color="primary" />
        ) : (
          <Icon icon={ICONS_BY_ROLE[role].unselected} size={24} weight="light" color="outline" />
        )}
        <RowContent title={title} subtitle={subtitle}>
          <EditionStatusText edition={edition} />
        </RowContent>
        {showsAnnotation && annotation}
      </Touchable>
      {edition.delivery !== 'bundled' && <EditionActions edition={edition} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  choice: { flex: 1 },
});

import { toVerseReference } from '@remembrance/content/quran/positions';
import { useAtomValue } from 'jotai/react';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '../../routes/root-routes';
import { khatmahProgressAtom } from '../../state/khatmah/khatmah';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { ListRow } from '../../ui/lists/list-row';
import { ROW_STYLE, RowContent } from '../../ui/lists/row-content';
import { createStylesHook, useTheme } from '../../ui/theme';
import { formatTodayStatus } from './format-khatmah';
import { KhatmahRing } from './khatmah-ring';

/** The plan's progress with a button to continue, or an invitation to start a plan. */
export function KhatmahRow(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const progress = useAtomValue(khatmahProgressAtom);
  const openPlan = (): void => navigation.navigate('Khatmah');

  if (progress === null) {
    return (
      <ListRow
        icon={BookOpenTextIcon}
        title={t('khatmah.title')}
        subtitle={t('khatmah.invitation')}
        onPress={openPlan}
      />
    );
  }
  const { isComplete, nextPage, readVerseCount } = progress;
  const status = locale.formatDetails([
    formatTodayStatus(locale, progress),
    ...(progress.offeredEndDate === null ? [] : [t('khatmah.extensionTitle')]),
  ]);
  return (
    <View style={styles.row}>
      <Touchable onPress={openPlan} style={styles.summary}>
        {!hasLargeText && <KhatmahRing variant="row" progress={progress} />}
        <RowContent
          title={t(isComplete ? 'khatmah.completeTitle' : 'khatmah.title')}
          subtitle={isComplete ? t('khatmah.completeWish') : status}
        />
      </Touchable>
      {!isComplete && (
        <IconButton
          icon={ArrowRightIcon}
          size={20}
          color="primary"
          isDirectional
          label={t('khatmah.continue', { page: nextPage })}
          onPress={() => navigation.navigate('KhatmahReader', toVerseReference(readVerseCount))}
          style={styles.continueButton}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  // The ring is wider than an IconBadge, so the margin and gap align the title with those of other rows.
  summary: { ...ROW_STYLE, flex: 1, gap: 8, marginStart: hasLargeText ? 0 : -4 },
  continueButton: { backgroundColor: colors.primaryContainer },
}));

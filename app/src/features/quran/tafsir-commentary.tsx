import type { Edition } from '@remembrance/content/types/edition';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useAtomValue } from 'jotai/react';
import { CaretUpDownIcon } from 'phosphor-react-native/src/icons/CaretUpDown';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useCommentary } from '../../state/editions/commentary';
import { useEditionCatalogRefresh } from '../../state/editions/edition-catalog';
import { preferredTafsirAtom } from '../../state/editions/edition-choices';
import { getEditionStatusAtom } from '../../state/editions/edition-files';
import { getEditionTextAtom } from '../../state/editions/edition-texts';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Banner } from '../../ui/feedback/banner';
import { Icon } from '../../ui/icons/icon';
import { RowContent } from '../../ui/lists/row-content';
import { ScriptText } from '../../ui/text/script-text';
import { Text } from '../../ui/text/text';
import { createStylesHook, useTheme } from '../../ui/theme';
import { CONTROL_RADIUS, MIN_TARGET_SIZE } from '../../ui/tokens/layout';
import { EditionDownloadButton } from './edition-actions';
import { EditionStatusText } from './edition-row';
import { formatTafsirTitle } from './format-verse';
import { EditionErrorBanner } from './verse-edition-text';

/** Shown while the preferred tafsir is on the server and not yet on the phone. */
function TafsirOffer({ edition }: { edition: Edition }): ReactNode {
  const { t, language, localize, formatDetails } = useLocale();
  const styles = useStyles();
  const status = useAtomValue(getEditionStatusAtom(edition.id));
  if (status === 'ready' || status === 'notOffered') return null;
  const title =
    status === 'remote' && edition.language.code === language
      ? t('editions.getTafsir')
      : formatDetails([localize(edition.name), localize(edition.language.name)]);
  return (
    <View style={styles.offer}>
      <RowContent title={title}>
        <EditionStatusText edition={edition} />
      </RowContent>
      <EditionDownloadButton edition={edition} />
    </View>
  );
}

export function TafsirCommentary({
  verse,
  onChangeTafsir,
}: {
  verse: VerseReference;
  onChangeTafsir: () => void;
}): ReactNode {
  useEditionCatalogRefresh();
  const locale = useLocale();
  const { t, localize } = locale;
  const { colors } = useTheme();
  const styles = useStyles();
  const preferredEdition = useAtomValue(preferredTafsirAtom);
  const commentary = useCommentary(verse);
  const { edition, passage, withheldEdition } = commentary;
  const isLoading = useAtomValue(getEditionTextAtom(edition.id)).status === 'loading';
  return (
    <View style={styles.commentary}>
      <TafsirOffer edition={preferredEdition} />
      <Touchable
        accessibilityHint={t('editions.changeTafsir')}
        onPress={() => onChangeTafsir()}
        style={styles.heading}
      >
        <Text weight="medium" color="accentText" scaling="limited" style={styles.title}>
          {formatTafsirTitle(locale, commentary)}
        </Text>
        <Icon icon={CaretUpDownIcon} size={18} color="accentText" />
      </Touchable>
      {withheldEdition && (
        <Banner
          message={t('quran.tafsir.fallback', {
            preferred: localize(withheldEdition.name),
            shown: localize(edition.name),
          })}
        />
      )}
      {edition !== preferredEdition && !locale.readsArabic && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {t('quran.tafsir.languageNote')}
        </Text>
      )}
      <EditionErrorBanner edition={edition} />
      {isLoading && <ActivityIndicator aria-label={localize(edition.name)} color={colors.primary} />}
      {passage && (
        <ScriptText language={edition.language} scale={1.07} selectable style={styles.text}>
          {passage.text}
        </ScriptText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  commentary: { gap: 2 },
  heading: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
  },
  title: { flexShrink: 1 },
  text: { paddingHorizontal: 4 },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    paddingStart: 16,
    paddingEnd: 6,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.accentContainer,
  },
}));

import { getAdjacentVerse } from '@remembrance/content/quran/positions';
import type { VerseReference } from '@remembrance/content/types/quran';
import { useSetAtom } from 'jotai/react';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { copyTextAtom, shareTextAtom } from '../../state/core/sharing';
import { useCommentary } from '../../state/editions/commentary';
import { useVerseTranslations } from '../../state/editions/verse-translations';
import { useVerse } from '../../state/quran/use-quran-text';
import { useLocale } from '../../state/settings/locale';
import { IconButton } from '../../ui/controls/icon-button';
import { createStylesHook } from '../../ui/theme';
import { BookmarkButton } from './bookmark-button';
import { formatTafsirTitle, formatVerseQuotation } from './format-verse';

interface TafsirActionsProps {
  verse: VerseReference;
  onStep: (verse: VerseReference) => void;
  onShareImage: () => void;
}

export function TafsirActions({ verse, onStep, onShareImage }: TafsirActionsProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const styles = useStyles();
  const copyText = useSetAtom(copyTextAtom);
  const shareText = useSetAtom(shareTextAtom);
  const commentary = useCommentary(verse);
  const translations = useVerseTranslations(verse);
  const arabicVerse = useVerse(verse).value;
  const quotation = arabicVerse && formatVerseQuotation(locale, arabicVerse, translations);
  const commentarySuffix = commentary.passage
    ? `\n\n${formatTafsirTitle(locale, commentary)}\n${commentary.passage.text}`
    : '';

  const renderStepButton = (offset: 1 | -1): ReactNode => {
    const adjacentVerse = getAdjacentVerse(verse, offset);
    return (
      <IconButton
        icon={offset === 1 ? CaretRightIcon : CaretLeftIcon}
        size={20}
        color="primary"
        isDirectional
        label={t(offset === 1 ? 'quran.tafsir.nextVerse' : 'quran.tafsir.previousVerse')}
        isDisabled={adjacentVerse === null}
        isRepeatable
        onPress={() => adjacentVerse && onStep(adjacentVerse)}
        style={styles.stepButton}
      />
    );
  };

  return (
    <View style={styles.actions}>
      {renderStepButton(-1)}
      <BookmarkButton verse={verse} />
      <IconButton
        icon={CopyIcon}
        label={t('common.copy')}
        isDisabled={!quotation}
        onPress={() => quotation && void copyText(quotation)}
      />
      <IconButton
        icon={ExportIcon}
        label={t('common.share')}
        isDisabled={!quotation}
        onPress={() => quotation && void shareText(quotation + commentarySuffix)}
      />
      <IconButton icon={ImageIcon} label={t('common.shareImage')} onPress={onShareImage} />
      {renderStepButton(1)}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  stepButton: { backgroundColor: colors.primaryContainer },
}));

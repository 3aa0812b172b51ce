import {
  getDhikrInstruction,
  getDhikrTitle,
  getDhikrVirtue,
} from '@remembrance/content/adhkar/localized-texts';
import { useAtomValue } from 'jotai/react';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ResolvedDhikr } from '../../../domain/adhkar/resolved-dhikr';
import { getTextDirection } from '../../../domain/adhkar/text-direction';
import { formatDispute } from '../../../state/adhkar/format-citation';
import { readerSettingsAtom } from '../../../state/adhkar/reader-settings';
import { useLocale } from '../../../state/settings/locale';
import { Icon, type IconComponent } from '../../../ui/icons/icon';
import { Text } from '../../../ui/text/text';
import { createStylesHook, useTheme } from '../../../ui/theme';
import { CatalogText, UserText } from './recited-text';

function Remark({ icon, text }: { icon: IconComponent; text: string }): ReactNode {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.remark}>
      {!hasLargeText && <Icon icon={icon} size={18} weight="duotone" color="accentText" />}
      <Text
        variant="caption"
        color="textSecondary"
        direction={getTextDirection(text)}
        style={styles.remarkText}
      >
        {text}
      </Text>
    </View>
  );
}

/** The texts of a card. They do not depend on the count, so a tap does not render them again. */
export const CardBody = memo(function CardBody({ dhikr }: { dhikr: ResolvedDhikr }): ReactNode {
  const locale = useLocale();
  const styles = useStyles();
  const { showsVirtue } = useAtomValue(readerSettingsAtom);
  const { original, userText, note } = dhikr;
  const instruction = original && getDhikrInstruction(original, locale.language);
  const virtue = original && getDhikrVirtue(original, locale.language);
  return (
    <View style={styles.body}>
      {original && (
        <View>
          <Text role="heading" variant="caption" weight="medium" color="primary" align="center">
            {getDhikrTitle(original, locale.language)}
          </Text>
          {instruction !== null && (
            <Text variant="caption" color="textSecondary" align="center">
              {instruction}
            </Text>
          )}
        </View>
      )}
      {userText === null ? (
        <>
          <CatalogText original={original} />
          {showsVirtue && virtue !== null && <Remark icon={SparkleIcon} text={virtue} />}
          {original.dispute && <Remark icon={ScalesIcon} text={formatDispute(original.dispute, locale)} />}
        </>
      ) : (
        <UserText text={userText} />
      )}
      {note !== '' && <Remark icon={NotePencilIcon} text={note} />}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  body: { gap: 8 },
  remark: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: 12,
    backgroundColor: colors.background,
  },
  remarkText: { flex: 1 },
}));

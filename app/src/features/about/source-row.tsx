import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '../../state/core/services';
import { useLocale } from '../../state/settings/locale';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { RowContent } from '../../ui/lists/row-content';
import { Text } from '../../ui/text/text';
import { createStylesHook } from '../../ui/theme';
import { GAP } from '../../ui/tokens/layout';

interface SourceRowProps {
  title: string;
  credit: string;
  licence: string | null;
  url: string | null;
}

/** A credit with its licence. With a `url`, it opens the source in the browser. */
export function SourceRow({ title, credit, licence, url }: SourceRowProps): ReactNode {
  const { t } = useLocale();
  const { systemLinks } = useServices();
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.heading}>
        <RowContent title={title} />
        {url !== null && <Icon icon={ArrowSquareOutIcon} size={20} color="primary" isDirectional />}
      </View>
      <Text variant="caption" color="textSecondary">
        {credit}
      </Text>
      {licence !== null && (
        <View style={styles.licence}>
          <Text variant="label" weight="medium" color="accentText">
            {t('about.sources.licence', { licence })}
          </Text>
        </View>
      )}
    </>
  );
  return url === null ? (
    <View accessible style={styles.row}>
      {content}
    </View>
  ) : (
    <Touchable onPress={() => void systemLinks.openUrl(url)} style={styles.row}>
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingVertical: GAP },
  heading: { flexDirection: 'row', gap: GAP },
  licence: {
    alignSelf: 'flex-start',
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 11,
    backgroundColor: colors.accentContainer,
  },
}));

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../surfaces/card';
import { Text } from '../text/text';
import { createStylesHook } from '../theme';
import { BORDER_WIDTH } from '../tokens/layout';

export const SECTION_TITLE_GAP = 7;

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="caption" weight="medium" color="textSecondary" style={useStyles().title}>
      {title}
    </Text>
  );
}

export function SectionFooter({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" style={useStyles().footer}>
      {text}
    </Text>
  );
}

export function Separator(): ReactNode {
  return <View style={useStyles().separator} />;
}

/** A card of rows with a separator between its children. */
export function ListSection({
  title,
  footer,
  children,
}: {
  title?: string;
  footer?: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <SectionTitle title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={isValidElement(child) ? child.key : index}>
            {index > 0 && <Separator />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && <SectionFooter text={footer} />}
    </View>
  );
}

/** Row `index` of `count` in a virtualized list. Together the cells draw the card of a ListSection. */
export function ListCell({
  index,
  count,
  children,
}: {
  index: number;
  count: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Card
      style={[styles.card, index > 0 && styles.joinedToPrevious, index < count - 1 && styles.joinedToNext]}
    >
      {index > 0 && <Separator />}
      {children}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  section: { gap: SECTION_TITLE_GAP },
  title: { paddingHorizontal: 4, paddingTop: 6 },
  footer: { paddingHorizontal: 4 },
  card: { paddingVertical: 0, paddingHorizontal: hasLargeText ? 11 : 14 },
  joinedToPrevious: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedToNext: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  separator: { height: BORDER_WIDTH, backgroundColor: colors.border },
}));

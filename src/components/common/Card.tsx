import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A padded card, for fields and text. */
export function Card({ children, style }: CardProps) {
  const { colors, cardShadow } = useAppTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surface, boxShadow: cardShadow }, style]}>
      {children}
    </View>
  );
}

/** A card of edge-to-edge rows with a divider between each two. */
export function RowCard({ children, style }: CardProps) {
  return (
    <Card style={[styles.rowCard, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a RowCard, for a virtualized list. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  return (
    <Card style={[styles.rowCard, !isFirst && styles.squareTop, !isLast && styles.squareBottom]}>
      {!isFirst && <Divider bold />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.md },
  rowCard: { padding: 0, gap: 0, overflow: 'hidden' },
  squareTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  squareBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, tones, type Tone } from '../../theme/colors';
import { radius, SOFT_SHADOW, space } from '../../theme/layout';

interface Props {
  children: ReactNode;
  /** Each child is a row, with a line between one and the next. */
  hasRows?: boolean;
  /** Marks the card as selected with a border of this tone. */
  accent?: Tone;
  style?: StyleProp<ViewStyle>;
}

function withLinesBetween(rows: ReactNode): ReactNode {
  return Children.toArray(rows)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <View style={styles.line} />}
        {row}
      </Fragment>
    ));
}

export function Card({ children, hasRows = false, accent, style }: Props): ReactNode {
  return (
    <View
      style={[
        styles.card,
        hasRows && styles.rows,
        accent && { borderWidth: 2, borderColor: tones[accent].solid },
        style,
      ]}
    >
      {hasRows ? withLinesBetween(children) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: SOFT_SHADOW,
  },
  rows: { gap: 0, paddingVertical: space.xs },
  line: { height: 1, backgroundColor: colors.line },
});

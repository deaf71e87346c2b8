import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/layout';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LEAST_ROOM_FOR_WORDS = 124;

export interface RowProps {
  title: string;
  detail?: string | null;
  /** An icon well, a duck or a thumbnail. */
  leading?: ReactNode;
  /** A pill or a figure. A row that can be tapped and has none shows a chevron. */
  trailing?: ReactNode;
  /** A control of its own at the end, outside the part that `onPress` covers. */
  control?: ReactNode;
  isStruckThrough?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  detail,
  leading,
  trailing,
  control,
  isStruckThrough = false,
  onPress,
}: RowProps): ReactNode {
  const minWidth = LEAST_ROOM_FOR_WORDS * Math.min(useWindowDimensions().fontScale, 1.5);
  const content = (
    <>
      {leading}
      <View style={styles.middle}>
        <View style={[styles.words, trailing ? { minWidth } : null]}>
          <Text variant="name" style={isStruckThrough && styles.struck}>
            {title}
          </Text>
          {detail ? <Text variant="support">{detail}</Text> : null}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && !control && <Icon name="chevron-forward" size={20} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
  },
  // A pill drops below the words when the two would squeeze each other.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});

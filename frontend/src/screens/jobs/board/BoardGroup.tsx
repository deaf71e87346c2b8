import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/design/Card';
import { Text } from '../../../components/design/Text';
import { tones } from '../../../theme/colors';
import { space } from '../../../theme/layout';

interface Props {
  heading: string;
  isToday?: boolean;
  children: ReactElement[];
}

/** A card of rows under a small heading. Nothing without rows. */
export function BoardGroup({ heading, isToday = false, children }: Props): ReactNode {
  if (children.length === 0) return null;
  return (
    <View style={styles.group}>
      <Text variant="overline" role="heading" color={isToday ? tones.rose.ink : undefined}>
        {heading}
      </Text>
      <Card hasRows accent={isToday ? 'rose' : undefined}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: space.sm } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/design/Card';
import { Photo } from '../../components/design/Photo';
import { Text } from '../../components/design/Text';
import { Touchable } from '../../components/design/Touchable';
import { useRecord } from '../../hooks/useRecords';
import { radius, space } from '../../theme/layout';

interface Props {
  title: string;
  childId: string;
  photoPath: string;
  aspectRatio: number;
  badge: ReactNode;
  onPress: () => void;
}

export function RecordTile({ title, childId, photoPath, aspectRatio, badge, onPress }: Props): ReactNode {
  const child = useRecord('members', childId);
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <Card style={styles.card}>
        <View>
          <Photo path={photoPath} style={[styles.photo, { aspectRatio }]} />
          <View style={styles.badge}>{badge}</View>
        </View>
        <View style={styles.words}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="support" numberOfLines={1}>
            {child?.displayName}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, paddingHorizontal: space.xs, paddingVertical: space.xs },
  photo: { width: '100%', borderRadius: radius.card - space.xs },
  badge: { position: 'absolute', width: '100%', bottom: space.xs, alignItems: 'center' },
  words: { padding: 6 },
});

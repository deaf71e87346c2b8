import type { Achievement } from '@duckrow/domain/achievements';
import type { Book } from '@duckrow/domain/books';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/layout';
import { AchievementPill } from './AchievementPill';
import { BookPill } from './BookPill';
import { RecordTile } from './RecordTile';

function Tile({ record }: { record: Book | Achievement }): ReactNode {
  const { id, title, childId } = record;
  const navigation = useNavigation();
  if ('coverPath' in record) {
    return (
      <RecordTile
        title={title}
        childId={childId}
        photoPath={record.coverPath}
        aspectRatio={3 / 4}
        badge={<BookPill book={record} />}
        onPress={() => navigation.navigate('Book', { id })}
      />
    );
  }
  return (
    <RecordTile
      title={title}
      childId={childId}
      photoPath={record.photoPath}
      aspectRatio={1}
      badge={<AchievementPill achievement={record} />}
      onPress={() => navigation.navigate('Achievement', { id })}
    />
  );
}

/** One row of a grid. Its cells are keyed by place, so that a recycled row keeps their views. */
export function TileRow({ records }: { records: (Book | Achievement | undefined)[] }): ReactNode {
  return (
    <View style={styles.row}>
      {records.map((record, place) => (
        <View key={place} style={styles.cell}>
          {record && <Tile record={record} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: space.sm }, cell: { flex: 1 } });

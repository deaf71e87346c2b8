import type { Achievement } from '@duckrow/domain/achievements';
import type { Book } from '@duckrow/domain/books';
import { inRows, sortBy } from '@duckrow/domain/lists';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildFilter } from '../../components/design/ChildFilter';
import { IconButton } from '../../components/design/IconButton';
import { ListScreen } from '../../components/design/ListScreen';
import { Segments } from '../../components/design/Segments';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { SceneHeader } from '../../components/scenes/SceneHeader';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useChildren, useRecords } from '../../hooks/useRecords';
import { TileRow } from './TileRow';
import { useColumns } from './useColumns';
import { useRecordOwners } from './useRecordOwners';

const GRID_NAMES = ['books', 'achievements'] as const;
const GRIDS = {
  books: { editor: 'BookEditor', leastTileWidth: 120 },
  achievements: { editor: 'AchievementEditor', leastTileWidth: 150 },
} as const;

function orderOf(record: Book | Achievement): string {
  return ('finishedOn' in record ? record.finishedOn : record.createdAt) + record.id;
}

export function RecordsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasChildren = useChildren().length > 0;
  const [grid, setGrid] = useState<keyof typeof GRIDS>('books');
  const [chosenId, setChosenId] = useChosenChild();
  const childId = chosenId ?? undefined;
  const mayAdd = useRecordOwners().some((owner) => !childId || owner.id === childId);
  const columns = useColumns(GRIDS[grid].leastTileWidth);
  const records = useRecords(grid);
  const newestFirst = useMemo(() => sortBy(records, orderOf).reverse(), [records]);
  const shown = newestFirst.filter((record) => !childId || record.childId === childId);

  const add = (): void => navigation.navigate(GRIDS[grid].editor, { childId });
  const whenEmpty = mayAdd ? (
    <EmptyState
      message={t(`${grid}.invitation`)}
      action={{ icon: 'add', label: t(`${grid}.addFirst`), onPress: add }}
    />
  ) : (
    <EmptyState message={t(`${grid}.empty`)} />
  );

  return (
    <ListScreen
      scene={
        <SceneHeader
          lead={t(`${grid}.count`, { count: shown.length })}
          title={t('tabs.Records')}
          control={mayAdd && <IconButton isMain icon="add" label={t(`${grid}.add`)} onPress={add} />}
        />
      }
      above={
        <>
          <Segments
            options={GRID_NAMES.map((name) => ({ value: name, label: t(`${name}.tab`) }))}
            value={grid}
            onChange={setGrid}
          />
          <ChildFilter childId={childId ?? null} onChange={setChosenId} />
        </>
      }
      items={inRows(shown, columns)}
      keyOf={([first]) => first?.id ?? ''}
      renderItem={(row) => <TileRow records={row} />}
      whenEmpty={hasChildren ? whenEmpty : <NoChildrenYet />}
    />
  );
}

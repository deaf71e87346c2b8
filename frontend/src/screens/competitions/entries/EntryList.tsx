import type { PointEntry } from '@duckrow/domain/competitions/competitions';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/design/Card';
import { ListScreen } from '../../../components/design/ListScreen';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { HistoryProgress } from '../../../components/feedback/HistoryProgress';
import { mergeEntries } from '../../../features/competitions/entries';
import { useHistory, type History } from '../../../hooks/useHistory';
import { useCachedEntries, type EntryOwner } from './useCachedEntries';

interface Props {
  owner: EntryOwner;
  id: string;
  title: string;
  above: ReactNode;
  renderRow: (entry: PointEntry) => ReactNode;
}

/** A screen of the entries of one competition or member. Without `history` it lists those on this phone. */
export function EntryList({
  owner,
  id,
  renderRow,
  history,
  ...frame
}: Props & { history?: History<PointEntry> }): ReactNode {
  const { t } = useTranslation();
  const cached = useCachedEntries(owner, id);
  const paged = history?.items;
  const entries = useMemo(() => (paged ? mergeEntries(paged, cached) : cached), [paged, cached]);
  return (
    <ListScreen
      {...frame}
      items={entries}
      keyOf={(entry) => entry.id}
      renderItem={(entry) => <Card hasRows>{renderRow(entry)}</Card>}
      onEndReached={history?.loadMore}
      whenEmpty={!history?.isLoading && !history?.error && <EmptyState message={t('points.empty')} />}
      below={history && <HistoryProgress history={history} />}
    />
  );
}

/** The same screen, reaching back to the entries that only the server still has. */
export function PagedEntryList(props: Props): ReactNode {
  const filter = { [props.owner]: props.id };
  const history = useHistory<PointEntry>('/point-entries/history', filter, (entry) => entry.receivedAt);
  return <EntryList {...props} history={history} />;
}

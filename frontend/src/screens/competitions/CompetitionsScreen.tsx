import { sortBy } from '@duckrow/domain/lists';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/design/IconButton';
import { ListScreen } from '../../components/design/ListScreen';
import { Section } from '../../components/design/Section';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { SceneHeader } from '../../components/scenes/SceneHeader';
import { useChildren, useRecords } from '../../hooks/useRecords';
import { useMe } from '../../providers/membership-context';
import { RaceCard } from './RaceCard';
import { ResultCard } from './ResultCard';

export function CompetitionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useMe();
  const hasChildren = useChildren().length > 0;
  const newestFirst = sortBy(
    useRecords('competitions'),
    (each) => each.finishedAt ?? each.createdAt,
  ).reverse();
  const active = newestFirst.filter(({ status }) => status === 'active');
  const finished = newestFirst.filter(({ status }) => status === 'finished');
  const mayCreate = role === 'parent' && hasChildren;
  const openEditor = (): void => navigation.navigate('CompetitionEditor');

  const scene = (
    <SceneHeader
      lead={
        active.length > 0
          ? t('competitions.runningCount', { count: active.length })
          : t('competitions.noneRunning')
      }
      title={t('tabs.Competitions')}
      control={
        mayCreate && <IconButton isMain icon="add" label={t('competitions.new')} onPress={openEditor} />
      }
    />
  );

  const noCompetitions = (
    <EmptyState
      message={t(`competitions.empty.${role}`)}
      action={
        mayCreate ? { icon: 'flag', label: t('competitions.startFirst'), onPress: openEditor } : undefined
      }
    />
  );

  return (
    <ListScreen
      scene={scene}
      items={[...active, ...finished]}
      keyOf={(competition) => competition.id}
      renderItem={(competition) => (
        <>
          {competition === finished[0] && <Section title={t('competitions.finished')} />}
          {competition.status === 'active' ? (
            <RaceCard competition={competition} />
          ) : (
            <ResultCard competition={competition} />
          )}
        </>
      )}
      whenEmpty={hasChildren ? noCompetitions : <NoChildrenYet />}
    />
  );
}

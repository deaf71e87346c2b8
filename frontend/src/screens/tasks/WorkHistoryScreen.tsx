import type { ApprovedWork } from '@duckrow/domain/submissions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { ChildFilter } from '../../components/design/ChildFilter';
import { IconButton } from '../../components/design/IconButton';
import { ListScreen } from '../../components/design/ListScreen';
import { Thumbnail } from '../../components/design/Photo';
import { Row } from '../../components/design/Row';
import { EmptyState } from '../../components/feedback/EmptyState';
import { HistoryProgress } from '../../components/feedback/HistoryProgress';
import { useChosenChild } from '../../hooks/useChosenChild';
import { useHistory } from '../../hooks/useHistory';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/stack';
import { useFormats } from '../../providers/FormatsProvider';
import { useIsParent } from '../../providers/membership-context';

function WorkCard({ work }: { work: ApprovedWork }): ReactNode {
  const { task, title, childId, photoPath } = work;
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const child = useRecord('members', childId);
  return (
    <Card hasRows>
      <Row
        leading={<Thumbnail path={photoPath} />}
        title={title}
        detail={dotted(isParent && child?.displayName, formats.moment(work.takenAt), task?.reward)}
        onPress={() => navigation.navigate('Photo', { path: photoPath, title })}
        control={
          isParent &&
          task && (
            <IconButton
              icon="repeat"
              label={t('tasks.assignAgain')}
              onPress={() => navigation.navigate('TaskEditor', { childId, copyOf: task })}
            />
          )
        }
      />
    </Card>
  );
}

export function WorkHistoryScreen({ route }: ScreenProps<'WorkHistory'>): ReactNode {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const [childId, setChildId] = useChosenChild(route.params?.childId);
  const history = useHistory<ApprovedWork>('/submissions/history', { childId }, (work) => work.reviewedAt);

  return (
    <ListScreen
      title={t('history.title')}
      above={isParent && <ChildFilter childId={childId} onChange={setChildId} />}
      items={history.items}
      keyOf={(work) => work.id}
      renderItem={(work) => <WorkCard work={work} />}
      onEndReached={history.loadMore}
      whenEmpty={!history.isLoading && !history.error && <EmptyState message={t('history.empty')} />}
      below={<HistoryProgress history={history} />}
    />
  );
}

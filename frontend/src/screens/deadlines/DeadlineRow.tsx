import type { Deadline } from '@duckrow/domain/deadlines';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/design/Row';
import { useRecord } from '../../hooks/useRecords';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { useIsParent } from '../../providers/membership-context';
import { DeadlineWell } from './DeadlineWell';
import { useDeadlinePill } from './useDeadlinePill';

export function DeadlineRow({ deadline }: { deadline: Deadline }): ReactNode {
  const { id, type, subject, title, dueAt, done } = deadline;
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const isParent = useIsParent();
  const child = useRecord('members', deadline.childId);
  const pill = useDeadlinePill(deadline);
  const about = dotted(isParent && child?.displayName, subject, t(`deadlines.type.${type}`));
  return (
    <Row
      leading={<DeadlineWell type={type} />}
      title={title}
      detail={`${about}\n${formats.moment(dueAt)}`}
      trailing={pill}
      isStruckThrough={done}
      onPress={() => navigation.navigate('Deadline', { id })}
    />
  );
}

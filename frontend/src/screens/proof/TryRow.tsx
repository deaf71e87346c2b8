import type { Submission } from '@duckrow/domain/submissions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/design/Photo';
import { Row } from '../../components/design/Row';
import { useFormats } from '../../providers/FormatsProvider';
import { useRemark } from './useRemark';

export function TryRow({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const remark = useRemark(submission);
  const title = t('proof.tryNumber', { number: submission.tryNumber });
  return (
    <Row
      leading={<Thumbnail path={submission.photoPath} />}
      title={title}
      detail={remark ?? formats.moment(submission.takenAt)}
      onPress={() => navigation.navigate('Photo', { path: submission.photoPath, title })}
    />
  );
}

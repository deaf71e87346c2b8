import type { Competition } from '@duckrow/domain/competitions/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/design/Card';
import { Text } from '../../../components/design/Text';
import { Notice } from '../../../components/feedback/Notice';
import { Field } from '../../../components/forms/Field';
import { useFormats } from '../../../providers/FormatsProvider';
import { TermPills } from '../TermPills';
import { useParticipants } from '../useParticipants';

export function LockedTerms({ competition }: { competition: Competition }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const names = useParticipants(competition).map(({ member }) => member.displayName);
  return (
    <Card>
      <Field label={t('competitionEditor.mode')}>
        <TermPills competition={competition} />
      </Field>
      <Field label={t('competitionEditor.participants')}>
        <Text>{formats.list(names)}</Text>
      </Field>
      <Notice icon="lock-closed" message={t('errors.competition-locked')} />
    </Card>
  );
}

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { MemberField } from '../../components/forms/MemberField';
import type { ChoiceProps } from '../../components/forms/useChoice';
import { useIsParent } from '../../providers/membership-context';
import { useRecordOwners } from './useRecordOwners';

/** Asks a parent which child a new record is for. A child's is always their own. */
export function OwnerField<Values extends FieldValues>({
  control,
  name,
}: Omit<ChoiceProps<Values, string>, 'label'>): ReactNode {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const owners = useRecordOwners();
  if (!isParent) return null;
  return (
    <Card>
      <MemberField
        control={control}
        name={name}
        members={owners}
        label={t('records.forWhom')}
        hint={t('records.forWhomHint')}
      />
    </Card>
  );
}

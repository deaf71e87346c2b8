import { REMINDER_SCOPES } from '@duckrow/domain/reminders';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/forms/ChipField';
import { useRecords } from '../../hooks/useRecords';
import { NoPeriodsNotice } from '../periods/NoPeriodsNotice';
import type { ReminderEditor } from './useReminderEditor';

export function ScopeField({ control }: { control: ReminderEditor['control'] }): ReactNode {
  const { t } = useTranslation();
  const scope = useWatch({ control, name: 'scope' });
  const hasPeriods = useRecords('termPeriods').length > 0;
  const lacksPeriods = scope !== 'always' && !hasPeriods;
  return (
    <>
      <ChipField
        control={control}
        name="scope"
        label={t('reminders.whichWeeks')}
        hint={lacksPeriods ? undefined : t(`reminders.scopeMeaning.${scope}`)}
        options={REMINDER_SCOPES.map((value) => ({ value, label: t(`reminders.scope.${value}`) }))}
      />
      {lacksPeriods && <NoPeriodsNotice message={t('reminders.noPeriods')} />}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/design/Card';
import { Screen } from '../../../components/design/Screen';
import { Text } from '../../../components/design/Text';
import { GoneScreen } from '../../../components/feedback/GoneScreen';
import { Notice } from '../../../components/feedback/Notice';
import { ChoreIconPicker } from '../../../components/forms/ChoreIconPicker';
import { PickerField } from '../../../components/forms/PickerField';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { TextField } from '../../../components/forms/TextField';
import { WeekdayField } from '../../../components/forms/WeekdayField';
import { previewPlan } from '../../../features/jobs/plan-preview';
import { useRecord } from '../../../hooks/useRecords';
import { useNow } from '../../../hooks/useTime';
import type { ScreenProps } from '../../../navigation/stack';
import { useFamily, useMe } from '../../../providers/membership-context';
import { useRota } from '../useRota';
import { StarterChips } from './StarterChips';
import { TurnsCard } from './TurnsCard';
import { WarningNotices } from './WarningNotices';
import { WarningStepper } from './WarningStepper';
import { useJobEditor, type JobEditorStart } from './useJobEditor';

function JobForm(start: JobEditorStart): ReactNode {
  const { job } = start;
  const { t } = useTranslation();
  const rota = useRota();
  const origin = { family: useFamily(), member: useMe(), now: useNow() };
  const editor = useJobEditor(start);
  const { control } = editor;
  const [childIds, childId, weekday, dueTime] = useWatch({
    control,
    name: ['childIds', 'childId', 'weekday', 'dueTime'],
  });
  const warnHours = Number(useWatch({ control, name: 'warnHours' }));
  const timing = { weekday, dueTime, warnHours };
  const preview = previewPlan(rota, job, { childIds, childId, ...timing }, origin);
  const setWarnHours = (hours: number): void => editor.setValue('warnHours', hours, { shouldDirty: true });

  return (
    <Screen
      title={t(job ? 'jobs.editor.edit' : 'jobs.editor.new')}
      footer={<SubmitButton form={editor} label={t('jobs.editor.save')} />}
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('jobs.editor.title')}
          placeholder={job ? undefined : t('jobs.editor.titleHint')}
          accessory={<ChoreIconPicker control={control} name="icon" />}
        />
        {!job && <StarterChips editor={editor} />}
      </Card>
      <TurnsCard editor={editor} firstTurn={preview?.firstTurn} isNew={!job} />
      <Card>
        <WeekdayField control={control} name="weekday" label={t('jobs.editor.weekday')} />
        <PickerField control={control} name="dueTime" mode="time" label={t('jobs.editor.time')} />
        {preview?.becomesOverdue && <Notice tone="amber" message={t('jobs.editor.becomesOverdue')} />}
      </Card>
      <Card>
        <WarningStepper hours={warnHours} onChange={setWarnHours} />
        <WarningNotices timing={timing} preview={preview} onChange={setWarnHours} />
      </Card>
      <Card>
        <TextField
          control={control}
          name="doneMeans"
          kind="note"
          label={t('proof.doneMeans')}
          placeholder={t('jobs.editor.doneMeansExample')}
        />
      </Card>
      {job && (
        <Text variant="support" isCentred>
          {t('jobs.editor.editHint')}
        </Text>
      )}
    </Screen>
  );
}

export function JobEditorScreen({ route }: ScreenProps<'JobEditor'>): ReactNode {
  const { id, childId, starter } = route.params ?? {};
  const { t } = useTranslation();
  const current = useRecord('jobs', id);
  // What has been typed stays, even if the other parent deletes the job meanwhile.
  const [opened] = useState(current);
  const job = current ?? opened;
  if (id && !job) return <GoneScreen title={t('jobs.editor.edit')} />;
  return <JobForm job={job} childId={childId} starter={starter} />;
}

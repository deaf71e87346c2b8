import { PERIOD_KINDS, periodDetailsSchema } from '@duckrow/domain/periods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Screen } from '../../components/design/Screen';
import { Notice } from '../../components/feedback/Notice';
import { ChipField } from '../../components/forms/ChipField';
import { DeleteButton } from '../../components/forms/DeleteButton';
import { PickerField } from '../../components/forms/PickerField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useEditor } from '../../components/forms/useEditor';
import { useRecord } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useTime';
import type { ScreenProps } from '../../navigation/stack';
import { useClient } from '../../providers/client-context';

export function PeriodEditorScreen({ route }: ScreenProps<'PeriodEditor'>): ReactNode {
  const id = route.params?.id;
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const today = useToday();
  const period = useRecord('termPeriods', id);

  const editor = useEditor({
    schema: periodDetailsSchema,
    defaultValues: period ?? { kind: 'term', start: today, end: today },
    onSave: (details, changes) =>
      id
        ? outbox.add('editPeriod', { id, changes })
        : outbox.add('createPeriod', { ...details, id: services.system.newId() }),
  });
  const { control } = editor;

  return (
    <Screen
      title={t(id ? 'periods.edit' : 'periods.new')}
      control={
        period && (
          <DeleteButton
            route="/term-periods"
            id={period.id}
            name={t(`periods.kind.${period.kind}`)}
            onDeleted={editor.close}
          />
        )
      }
      footer={<SubmitButton form={editor} label={t('periods.save')} />}
    >
      <Card>
        <ChipField
          control={control}
          name="kind"
          label={t('periods.whichKind')}
          options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`periods.kind.${kind}`) }))}
        />
      </Card>
      <Card>
        <PickerField control={control} name="start" mode="date" label={t('periods.start')} />
        <PickerField control={control} name="end" mode="date" label={t('periods.end')} />
      </Card>
      <Notice message={t('periods.rule')} />
    </Screen>
  );
}

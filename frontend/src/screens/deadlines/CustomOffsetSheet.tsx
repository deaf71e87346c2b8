import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/design/Card';
import { Sheet } from '../../components/feedback/Sheet';
import { ChipField } from '../../components/forms/ChipField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { useCheckedForm } from '../../components/forms/useCheckedForm';
import { customOffsetSchema, OFFSET_UNITS } from '../../features/deadlines/offsets';

interface Props {
  onAdd: (offsetMin: number) => void;
  onClose: () => void;
}

export function CustomOffsetSheet({ onAdd, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const units = OFFSET_UNITS.map((unit) => ({ value: unit, label: t(`deadlineAlerts.unit.${unit}`) }));
  const form = useCheckedForm({
    schema: customOffsetSchema,
    defaultValues: { amount: '', unit: 'hours' },
    onSubmit: ({ offsetMin }) => {
      onAdd(offsetMin);
      onClose();
      return Promise.resolve();
    },
  });

  return (
    <Sheet title={t('deadlineAlerts.custom')} onClose={onClose}>
      <Card>
        <TextField control={form.control} name="amount" kind="number" label={t('deadlineAlerts.amount')} />
        <ChipField control={form.control} name="unit" options={units} label={t('deadlineAlerts.countedIn')} />
      </Card>
      <SubmitButton form={form} label={t('deadlineAlerts.add')} />
    </Sheet>
  );
}

import { Button } from '@duckrow/frontend/src/components/design/Button';
import { Sheet } from '@duckrow/frontend/src/components/feedback/Sheet';
import type { DatePickerProps } from '@duckrow/frontend/src/services/date-picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_STYLE = { padding: 14, border: '1.5px solid #CFC4BD', borderRadius: 16, font: '18px system-ui' };

export function BrowserDatePicker({
  mode,
  value,
  minimum,
  maximum,
  label,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation();
  const [picked, setPicked] = useState(value);
  return (
    <Sheet title={label} onClose={onCancel}>
      <input
        type={mode}
        aria-label={label}
        value={picked}
        min={minimum}
        max={maximum}
        onChange={(event) => setPicked(event.target.value)}
        style={INPUT_STYLE}
      />
      <Button
        label={t('common.done')}
        isDisabled={!/^(\d{4}-\d\d-\d\d|\d\d:\d\d)$/.test(picked)}
        onPress={() => onPick(picked)}
      />
    </Sheet>
  );
}

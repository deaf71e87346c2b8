import type { Language } from '@duckrow/domain/languages';
import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, as are `minimum`, `maximum` and what is picked. */
  value: string;
  minimum?: string;
  maximum?: string;
  label: string;
  language: Language;
  onPick: (value: string) => void;
  onCancel: () => void;
}

/** The system's picker. It is open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;

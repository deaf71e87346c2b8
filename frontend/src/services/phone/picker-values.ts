import { toLocalNoon, toPlainDate } from '@duckrow/domain/time/dates';
import type { DatePickerProps } from '../date-picker';

type Mode = DatePickerProps['mode'];

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

// A time is shown on a fixed day, because a clock change could skip it today.
const DAY_WITH_EVERY_HOUR = '2020-07-15';

function toDate(mode: Mode, value: string): Date {
  return mode === 'date' ? toLocalNoon(value) : new Date(`${DAY_WITH_EVERY_HOUR}T${value}:00`);
}

export function toPickerDates({ mode, value, minimum, maximum }: DatePickerProps): PickerDates {
  return {
    value: toDate(mode, value),
    minimumDate: minimum ? toDate(mode, minimum) : undefined,
    maximumDate: maximum ? toDate(mode, maximum) : undefined,
  };
}

export function fromPickerDate(mode: Mode, date: Date): string {
  if (mode === 'date') return toPlainDate(date);
  return [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Dates and times are written so that they compare correctly as text. */
export function keepInRange(value: string, { minimum, maximum }: DatePickerProps): string {
  if (minimum && value < minimum) return minimum;
  if (maximum && value > maximum) return maximum;
  return value;
}

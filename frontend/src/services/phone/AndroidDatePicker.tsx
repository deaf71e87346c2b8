import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../date-picker';
import { fromPickerDate, keepInRange, toPickerDates } from './picker-values';
import { system } from './system';

/** Opens the dialog once. The library's component would reset the user's choice each time its parent renders. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, onPick, onCancel } = props;

  // The time dialog knows no minimum or maximum.
  const pick = useEffectEvent((date: Date) => onPick(keepInRange(fromPickerDate(mode, date), props)));
  const cancel = useEffectEvent(() => onCancel());
  const readDates = useEffectEvent(() => toPickerDates(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...readDates(),
      mode,
      is24Hour: system.uses24HourClock(),
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

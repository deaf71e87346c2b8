import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/design/Button';
import { Sheet } from '../../components/feedback/Sheet';
import { tones } from '../../theme/colors';
import type { DatePickerProps } from '../date-picker';
import { fromPickerDate, keepInRange, toPickerDates } from './picker-values';
import { system } from './system';

/** iOS reports every turn of a wheel, so the choice waits here for Done. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, label, language, onPick, onCancel } = props;
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(keepInRange(value, props));

  return (
    <Sheet title={label} onClose={onCancel}>
      <DateTimePicker
        {...toPickerDates({ ...props, value: chosen })}
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={`${language}@hours=${system.uses24HourClock() ? 'h23' : 'h12'}`}
        accentColor={tones.rose.solid}
        style={styles.picker}
        onValueChange={(_event, date) => setChosen(fromPickerDate(mode, date))}
      />
      <Button label={t('common.done')} onPress={() => onPick(chosen)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

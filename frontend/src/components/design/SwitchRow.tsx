import { useState, type ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { colors, tones } from '../../theme/colors';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'leading'> {
  isOn: boolean;
  /** May take time, and may fail. */
  onChange: (isOn: boolean) => void | Promise<void>;
}

const TRACK_COLORS = { true: tones.purple.solid, false: colors.fieldLine };

export function SwitchRow({ isOn, onChange, ...row }: Props): ReactNode {
  // A native switch snaps back unless its value follows at once, so it shows what is wanted until that is saved.
  const [wanted, setWanted] = useState(isOn);
  const change = useAction(async (value: boolean) => {
    setWanted(value);
    await onChange(value);
  });

  return (
    <Row
      {...row}
      control={
        <Switch
          accessibilityLabel={row.title}
          value={change.isBusy ? wanted : isOn}
          onValueChange={change.run}
          trackColor={TRACK_COLORS}
          thumbColor={colors.card}
          style={styles.centred}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });

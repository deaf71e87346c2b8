import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { colors, tones } from '../../theme/colors';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const TRACK_COLORS = { true: tones.purple.solid, false: colors.fieldLine };

export function SwitchRow({ isOn, onChange, ...row }: Props): ReactNode {
  return (
    <Row
      {...row}
      control={
        <Switch
          aria-label={row.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.card}
        />
      }
    />
  );
}

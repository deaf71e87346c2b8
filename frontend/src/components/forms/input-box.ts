import { StyleSheet } from 'react-native';
import { colors, tones } from '../../theme/colors';
import { radius } from '../../theme/layout';

export const inputBox = StyleSheet.create({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  focused: { borderColor: tones.rose.solid },
  wrong: { borderColor: tones.red.solid },
  locked: { backgroundColor: colors.track },
});

import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useDirection, useLanguage } from '../../hooks/useLanguage';
import { colors } from '../../theme/colors';
import { space, TOUCH_TARGET } from '../../theme/layout';
import { textStyleOf } from '../../theme/typography';
import { Icon } from '../design/Icon';
import { MAX_TEXT_SCALE } from '../design/Text';
import { Touchable } from '../design/Touchable';
import { inputBox } from './input-box';

const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  // iOS keeps the caret above the keyboard only if the screen, and not the box, does the scrolling.
  note: { multiline: true, scrollEnabled: false, textAlignVertical: 'top' },
  number: { inputMode: 'numeric' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  code: { ...VERBATIM, autoCapitalize: 'characters', autoComplete: 'off' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export interface TextBoxOptions {
  kind?: keyof typeof KINDS;
  placeholder?: string;
  isLocked?: boolean;
  /** The keyboard's return key was pressed. */
  onSubmit?: () => void;
  /** A control inside the end of the box. */
  accessory?: ReactNode;
}

interface Props extends TextBoxOptions {
  label: string;
  value: string;
  onChange: (text: string) => void;
  isWrong?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input with the keyboard that its kind needs. In a form, use `TextField`. */
export function TextBox({
  kind = 'text',
  label,
  value,
  onChange,
  placeholder,
  isLocked = false,
  isWrong = false,
  onSubmit,
  accessory,
  ref,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const { fontFamily } = textStyleOf('body', useLanguage());
  const isSecret = kind === 'password' || kind === 'newPassword';
  const runsRightToLeft = useDirection() === 'rtl' && kind !== 'email' && kind !== 'code';

  return (
    <View
      style={[
        inputBox.box,
        isFocused && inputBox.focused,
        isWrong && inputBox.wrong,
        isLocked && inputBox.locked,
      ]}
    >
      <TextInput
        {...KINDS[kind]}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.placeholder}
        readOnly={isLocked}
        secureTextEntry={isSecret && !isRevealed}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        submitBehavior={onSubmit && 'submit'}
        onSubmitEditing={() => onSubmit?.()}
        style={[
          styles.input,
          { fontFamily },
          kind === 'note' && styles.note,
          runsRightToLeft ? styles.rightToLeft : styles.leftToRight,
        ]}
      />
      {isSecret && (
        <Touchable
          aria-label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.eye}
        >
          <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} />
        </Touchable>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box's border shows the focus, in place of the input's own outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  note: { minHeight: 76, paddingVertical: space.md },
  // Unlike a Text's, an input's alignment is not mirrored for us.
  leftToRight: { textAlign: 'left', writingDirection: 'ltr' },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  eye: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { directionOf } from '../../i18n/i18n';
import { colors } from '../../theme/colors';
import { textStyleOf, type TextVariant } from '../../theme/typography';

export const MAX_TEXT_SCALE = 2;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentred?: boolean;
}

export function Text({ variant = 'body', color, isCentred = false, style, ...props }: Props): ReactNode {
  const language = useLanguage();
  const isQuiet = variant === 'support' || variant === 'overline';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
      style={[
        textStyleOf(variant, language),
        {
          color: color ?? (isQuiet ? colors.quiet : colors.text),
          // React Native reads 'left' as the start of the line.
          textAlign: isCentred ? 'center' : 'left',
          writingDirection: directionOf(language),
        },
        style,
      ]}
    />
  );
}

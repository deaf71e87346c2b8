import type { Language } from '@duckrow/domain/languages';
import type { TextStyle } from 'react-native';

interface Script {
  heading: TextStyle;
  regular: TextStyle;
  bold: TextStyle;
  /** The least line height, as a multiple of the size, at which no mark is cut off. */
  leading: number;
  hasCapitals: boolean;
}

const LATIN: Script = {
  heading: { fontFamily: 'Fredoka_600SemiBold' },
  regular: { fontFamily: 'Nunito_600SemiBold' },
  bold: { fontFamily: 'Nunito_800ExtraBold' },
  leading: 1,
  hasCapitals: true,
};

function uncasedScript(regular: TextStyle, bold: TextStyle, leading: number): Script {
  return { heading: bold, regular, bold, leading, hasCapitals: false };
}

const SCRIPTS: Record<Language, Script> = {
  en: LATIN,
  fr: LATIN,
  de: LATIN,
  es: LATIN,
  // Fredoka has no Cyrillic.
  ru: { ...LATIN, heading: LATIN.bold },
  hi: uncasedScript({ fontFamily: 'Baloo2_500Medium' }, { fontFamily: 'Baloo2_700Bold' }, 1.6),
  ar: uncasedScript(
    { fontFamily: 'BalooBhaijaan2_500Medium' },
    { fontFamily: 'BalooBhaijaan2_700Bold' },
    1.7,
  ),
  zh: uncasedScript({ fontWeight: '400' }, { fontWeight: '700' }, 1.35),
};

const VARIANTS = {
  display: { face: 'heading', size: 40, line: 48 },
  title: { face: 'heading', size: 30, line: 36 },
  heading: { face: 'heading', size: 24, line: 30 },
  section: { face: 'heading', size: 19, line: 24 },
  name: { face: 'heading', size: 17, line: 22 },
  body: { face: 'regular', size: 15, line: 22 },
  support: { face: 'regular', size: 14, line: 19 },
  label: { face: 'bold', size: 14, line: 19 },
  pill: { face: 'bold', size: 12.5, line: 17 },
  overline: { face: 'bold', size: 12.5, line: 17 },
  tab: { face: 'bold', size: 11, line: 15 },
} as const;

export type TextVariant = keyof typeof VARIANTS;

export function textStyleOf(variant: TextVariant, language: Language): TextStyle {
  const script = SCRIPTS[language];
  const { face, size, line } = VARIANTS[variant];
  const style = {
    ...script[face],
    fontSize: size,
    lineHeight: Math.max(line, Math.ceil(size * script.leading)),
  };
  return variant === 'overline' && script.hasCapitals
    ? { ...style, textTransform: 'uppercase', letterSpacing: 0.8 }
    : style;
}

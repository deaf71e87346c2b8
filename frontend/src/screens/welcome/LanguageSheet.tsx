import { LANGUAGES, type Language } from '@duckrow/domain/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/design/Chip';
import { Inline } from '../../components/design/Inline';
import { Sheet } from '../../components/feedback/Sheet';
import { LanguageContext } from '../../hooks/useLanguage';

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  ru: 'Русский',
  hi: 'हिन्दी',
  ar: 'العربية',
  zh: '中文',
};

interface Props {
  current: Language;
  onChoose: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet({ current, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();

  function choose(language: Language): void {
    onClose();
    onChoose(language);
  }

  return (
    <Sheet title={t('common.language')} onClose={onClose}>
      <Inline>
        {LANGUAGES.map((language) => (
          <LanguageContext key={language} value={language}>
            <Chip
              role="radio"
              label={LANGUAGE_NAMES[language]}
              isChosen={language === current}
              onPress={() => choose(language)}
            />
          </LanguageContext>
        ))}
      </Inline>
    </Sheet>
  );
}

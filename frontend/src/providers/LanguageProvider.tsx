import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstSupported } from '../features/language';
import { LanguageContext } from '../hooks/useLanguage';
import { directionOf } from '../i18n/i18n';
import { useServices } from './client-context';

export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const { i18n } = useTranslation();
  const { layoutDirection, crashReports } = useServices();
  const language = firstSupported([i18n.language]);
  const direction = directionOf(language);

  useEffect(() => {
    layoutDirection.apply(direction).catch(crashReports.record);
  }, [layoutDirection, crashReports, direction]);

  // The style mirrors our own layout even where the system's switch falls short.
  return (
    <LanguageContext value={language}>
      <View style={{ flex: 1, direction }}>{children}</View>
    </LanguageContext>
  );
}

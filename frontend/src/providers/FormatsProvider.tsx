import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../hooks/useLanguage';
import { useToday } from '../hooks/useTime';
import { createFormats, type Formats } from '../i18n/formats';
import { useServices } from './client-context';
import { useFamily } from './membership-context';

const FormatsContext = createContext<Formats | null>(null);

export function FormatsProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const language = useLanguage();
  const zone = useFamily().timezone;
  const today = useToday();
  const formats = useMemo(
    () => createFormats({ t, language, zone, today, uses24HourClock: system.uses24HourClock() }),
    [t, language, zone, today, system],
  );
  return <FormatsContext value={formats}>{children}</FormatsContext>;
}

/** Dates, times and numbers in the member's language and the family's zone. */
export function useFormats(): Formats {
  const formats = useContext(FormatsContext);
  if (!formats) throw new Error('useFormats needs <FormatsProvider> above it');
  return formats;
}

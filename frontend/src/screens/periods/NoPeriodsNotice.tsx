import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';

/** Tells a parent what follows from having no term dates, and leads to where they are set. */
export function NoPeriodsNotice({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="amber"
      icon="warning"
      message={message}
      action={{ label: t('periods.set'), onPress: () => navigation.navigate('Periods') }}
    />
  );
}

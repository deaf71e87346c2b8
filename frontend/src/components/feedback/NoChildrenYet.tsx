import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The empty state of whatever is set for a child, in a family that has none. */
export function NoChildrenYet(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      message={t('common.noChildren')}
      action={{
        icon: 'person-add',
        label: t('common.addChild'),
        onPress: () => navigation.navigate('ChildEditor'),
      }}
    />
  );
}

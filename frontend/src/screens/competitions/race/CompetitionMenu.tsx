import type { Competition } from '@duckrow/domain/competitions/competitions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditOrDeleteMenu } from '../../../components/feedback/EditOrDeleteMenu';

export function CompetitionMenu({ competition: { id, name } }: { competition: Competition }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EditOrDeleteMenu
      onEdit={() => navigation.navigate('CompetitionEditor', { id })}
      deletion={{ route: '/competitions', id, name, consequence: t('competitions.deletePoints') }}
    />
  );
}

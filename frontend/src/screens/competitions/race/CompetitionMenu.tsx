import type { Competition } from '@duckrow/domain/competitions/competitions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from '../../../components/feedback/Menu';
import { useDeletion } from '../../../hooks/useDeletion';

export function CompetitionMenu({ competition: { id, name } }: { competition: Competition }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeletion({
    route: '/competitions',
    id,
    name,
    consequence: t('competitions.deletePoints'),
  });
  return (
    <Menu
      label={t('common.more')}
      items={[
        {
          label: t('common.edit'),
          icon: 'pencil',
          tone: 'blue',
          onPress: () => navigation.navigate('CompetitionEditor', { id }),
        },
        { label: t('common.delete'), icon: 'trash', tone: 'red', onPress: deletion.run },
      ]}
    />
  );
}

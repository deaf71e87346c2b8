import type { Competition } from '@duckrow/domain/competitions/competitions';
import { dateAt } from '@duckrow/domain/time/zones';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/design/Avatar';
import { Card } from '../../components/design/Card';
import { IconWell } from '../../components/design/IconWell';
import { Row } from '../../components/design/Row';
import { dotted } from '../../i18n/formats';
import { useFormats } from '../../providers/FormatsProvider';
import { useFamily } from '../../providers/membership-context';
import { useWinners } from './useParticipants';
import { namesOf } from './wording';

/** A finished competition in the list: who won it, and when. */
export function ResultCard({ competition }: { competition: Competition }): ReactNode {
  const { id, name, finishedAt } = competition;
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { timezone } = useFamily();
  const winners = useWinners(competition);
  const soleWinner = winners.length === 1 ? winners[0] : undefined;
  const wonBy = t(soleWinner ? 'winner.wonBy' : 'winner.sharedBy', { names: formats.list(namesOf(winners)) });
  return (
    <Card hasRows>
      <Row
        leading={
          soleWinner ? <Avatar color={soleWinner.avatarColor} /> : <IconWell icon="trophy" tone="gold" />
        }
        title={name}
        detail={dotted(
          winners.length > 0 ? wonBy : t('winner.nobody'),
          finishedAt && formats.nearDay(dateAt(finishedAt, timezone)),
        )}
        onPress={() => navigation.navigate('Competition', { id })}
      />
    </Card>
  );
}

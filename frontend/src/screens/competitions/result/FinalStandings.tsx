import type { Competition } from '@duckrow/domain/competitions/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/design/Avatar';
import { Card } from '../../../components/design/Card';
import { Row } from '../../../components/design/Row';
import { Text } from '../../../components/design/Text';
import { useFormats } from '../../../providers/FormatsProvider';
import { useParticipants } from '../useParticipants';
import { describePlace } from '../wording';

export function FinalStandings({ competition }: { competition: Competition }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const participants = useParticipants(competition);
  // When the winner has left the family, the runner-up must not appear to have come first.
  const hasPlaces = competition.winnerIds.length > 0;
  return (
    <Card hasRows>
      {participants.map(({ member, rank, points }) => (
        <Row
          key={member.id}
          leading={<Avatar color={member.avatarColor} size={40} />}
          title={member.displayName}
          detail={hasPlaces ? describePlace(rank, t) : null}
          trailing={<Text variant="section">{formats.number(points)}</Text>}
        />
      ))}
    </Card>
  );
}

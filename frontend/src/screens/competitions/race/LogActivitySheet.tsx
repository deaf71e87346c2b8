import type { Activity, Competition } from '@duckrow/domain/competitions/competitions';
import type { Member } from '@duckrow/domain/members';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/design/Chip';
import { Sheet } from '../../../components/feedback/Sheet';
import { Field } from '../../../components/forms/Field';
import { MemberTiles } from '../../../components/forms/MemberTiles';
import { useMembers } from '../../../hooks/useRecords';
import { ActivityList } from './ActivityList';

export interface Deed {
  member: Member;
  activity: Activity;
}

interface Props {
  competition: Competition;
  onChoose: (deed: Deed) => void;
  onClose: () => void;
}

/** Asks who did what, in either order. The second answer is the last tap. */
export function LogActivitySheet({ competition, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const members = useMembers().filter(({ id }) => competition.participantIds.includes(id));
  const [chosen, setChosen] = useState<Partial<Deed>>({});

  function answer(part: Partial<Deed>): void {
    const { member, activity } = { ...chosen, ...part };
    if (member && activity) onChoose({ member, activity });
    else setChosen({ member, activity });
  }

  return (
    <Sheet title={t('race.log')} onClose={onClose}>
      <Field label={t('race.who')} hint={chosen.activity && t('race.nowWho')}>
        <MemberTiles
          members={members}
          role="radio"
          isChosen={(id) => id === chosen.member?.id}
          onChoose={(id) => answer({ member: members.find((member) => member.id === id) })}
        />
      </Field>
      <Field label={t('race.what')}>
        {chosen.activity ? (
          <Chip role="checkbox" isChosen label={chosen.activity.name} onPress={() => setChosen({})} />
        ) : (
          <ActivityList activities={competition.activities} onChoose={(activity) => answer({ activity })} />
        )}
      </Field>
    </Sheet>
  );
}

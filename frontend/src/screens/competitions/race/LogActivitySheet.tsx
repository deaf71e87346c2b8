import type { Activity, Competition } from '@duckrow/domain/competitions/competitions';
import type { Member } from '@duckrow/domain/members';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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

/** Asks who did what. The tap on the activity is the last one. */
export function LogActivitySheet({ competition, onChoose, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const members = useMembers().filter(({ id }) => competition.participantIds.includes(id));
  const [memberId, setMemberId] = useState<string>();
  const [hasSkippedWho, setHasSkippedWho] = useState(false);
  const member = members.find(({ id }) => id === memberId);

  function chooseActivity(activity: Activity): void {
    if (member) onChoose({ member, activity });
    else setHasSkippedWho(true);
  }

  return (
    <Sheet title={t('race.log')} onClose={onClose}>
      <Field label={t('race.who')} error={hasSkippedWho && !member ? t('race.whoFirst') : undefined}>
        <MemberTiles
          members={members}
          role="radio"
          isChosen={(id) => id === memberId}
          onChoose={setMemberId}
        />
      </Field>
      <Field label={t('race.what')}>
        <ActivityList activities={competition.activities} onChoose={chooseActivity} />
      </Field>
    </Sheet>
  );
}

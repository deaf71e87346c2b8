import { mayParentsTakePart } from '@duckrow/domain/competitions/competitions';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/design/Card';
import { NoChildrenYet } from '../../../components/feedback/NoChildrenYet';
import { Notice } from '../../../components/feedback/Notice';
import { ChipField } from '../../../components/forms/ChipField';
import { MemberField } from '../../../components/forms/MemberField';
import { PickerField } from '../../../components/forms/PickerField';
import { TextField } from '../../../components/forms/TextField';
import { eligibleIds, type CompetitionForm } from '../../../features/competitions/competition-form';
import { useMembers } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useTime';

interface Props {
  control: Control<CompetitionForm, unknown, unknown>;
  /** Those who are in the competition already. They are offered even if they could not join it today. */
  racingIds?: string[];
}

/** How the competition is won, and who takes part. */
export function TermsFields({ control, racingIds = [] }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const members = useMembers();
  const [mode, pickedIds] = useWatch({ control, name: ['mode', 'participantIds'] });
  const offeredIds = [...eligibleIds(members), ...racingIds, ...pickedIds];

  return (
    <>
      <Card>
        <ChipField
          control={control}
          name="mode"
          label={t('competitionEditor.mode')}
          options={[
            { value: 'firstTo', label: t('competitions.mode.firstTo') },
            { value: 'mostPoints', label: t('competitions.mode.mostPoints') },
          ]}
        />
        {mode === 'firstTo' ? (
          <TextField
            control={control}
            name="target"
            kind="number"
            label={t('competitionEditor.target')}
            hint={t('competitionEditor.targetHint')}
          />
        ) : (
          <PickerField
            control={control}
            name="endsAt"
            mode="date"
            minimum={today}
            label={t('competitionEditor.lastDay')}
            hint={t('competitionEditor.lastDayHint')}
          />
        )}
      </Card>
      {offeredIds.length === 0 ? (
        <NoChildrenYet />
      ) : (
        <Card>
          <MemberField
            control={control}
            name="participantIds"
            members={members.filter(({ id }) => offeredIds.includes(id))}
            label={t('competitionEditor.participants')}
          />
          <Notice
            message={t(
              mayParentsTakePart(members)
                ? 'competitionEditor.parentsMayRace'
                : 'errors.parents-cannot-compete',
            )}
          />
        </Card>
      )}
    </>
  );
}

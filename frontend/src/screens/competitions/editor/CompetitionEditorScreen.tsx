import { areTermsLocked } from '@duckrow/domain/competitions/competitions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/design/Card';
import { Screen } from '../../../components/design/Screen';
import { Notice } from '../../../components/feedback/Notice';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { TextField } from '../../../components/forms/TextField';
import { useEditor } from '../../../components/forms/useEditor';
import {
  blankForm,
  competitionFormSchema,
  editForm,
  rematchForm,
  withFinishLine,
  type CompetitionForm,
} from '../../../features/competitions/competition-form';
import { useMembers, useRecord } from '../../../hooks/useRecords';
import { useNow } from '../../../hooks/useTime';
import type { ScreenProps } from '../../../navigation/stack';
import { useClient } from '../../../providers/client-context';
import { useFamily } from '../../../providers/membership-context';
import { ActivitiesField } from './ActivitiesField';
import { LockedTerms } from './LockedTerms';
import { TermsFields } from './TermsFields';

export function CompetitionEditorScreen({ route }: ScreenProps<'CompetitionEditor'>): ReactNode {
  const { id, rematchOf } = route.params ?? {};
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const household = { members: useMembers(), zone: useFamily().timezone, now: useNow() };
  const edited = useRecord('competitions', id);
  const original = useRecord('competitions', rematchOf);
  const isLocked = edited !== undefined && areTermsLocked(edited);
  const titleOfNew = t(original ? 'competitions.rematch' : 'competitions.new');

  function openingForm(): CompetitionForm {
    if (edited) return editForm(edited, household);
    return original ? rematchForm(original, household) : blankForm(household);
  }

  const editor = useEditor({
    schema: competitionFormSchema(household, edited),
    defaultValues: openingForm(),
    onSave: (details, changes) =>
      id
        ? outbox.add('editCompetition', { id, changes: withFinishLine(changes, details) })
        : outbox.add('createCompetition', { ...details, id: services.system.newId() }),
  });
  const { control } = editor;

  return (
    <Screen
      title={id ? t('competitions.edit') : titleOfNew}
      footer={<SubmitButton form={editor} label={t(id ? 'common.save' : 'competitionEditor.start')} />}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('competitionEditor.name')}
          placeholder={t('competitionEditor.nameExample')}
        />
      </Card>
      {isLocked ? (
        <LockedTerms competition={edited} />
      ) : (
        <TermsFields control={control} racingIds={edited?.participantIds} />
      )}
      <Card>
        <ActivitiesField control={control} />
        {isLocked && <Notice message={t('competitionEditor.loggedPointsStay')} />}
      </Card>
    </Screen>
  );
}

import type { JobWeek } from '@duckrow/domain/jobs/jobs';
import { mondayOf } from '@duckrow/domain/time/dates';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/design/Card';
import { Chip } from '../../../components/design/Chip';
import { Inline } from '../../../components/design/Inline';
import { NoChildrenYet } from '../../../components/feedback/NoChildrenYet';
import { Field } from '../../../components/forms/Field';
import { MemberField } from '../../../components/forms/MemberField';
import { useChildren } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useTime';
import type { JobEditor } from './useJobEditor';

interface Props {
  editor: JobEditor;
  firstTurn: JobWeek | undefined;
  isNew: boolean;
}

/** Who does the job and, when several take turns, who goes first. */
export function TurnsCard({ editor, firstTurn, isNew }: Props): ReactNode {
  const { control } = editor;
  const { t } = useTranslation();
  const children = useChildren();
  const childIds = useWatch({ control, name: 'childIds' });
  const thisWeek = mondayOf(useToday());
  if (children.length === 0) return <NoChildrenYet />;

  const takers = childIds.flatMap((id) => children.find((child) => child.id === id) ?? []);
  const editQuestion = firstTurn?.weekOf === thisWeek ? 'jobs.editor.whoThisWeek' : 'jobs.editor.whoNext';

  return (
    <Card>
      <MemberField
        control={control}
        name="childIds"
        members={children}
        label={t(children.length > 1 ? 'jobs.editor.whoOfSeveral' : 'jobs.editor.who')}
      />
      {takers.length > 1 && (
        <Field label={t(isNew ? 'jobs.editor.whoFirst' : editQuestion)}>
          <Inline>
            {takers.map(({ id, displayName }) => (
              <Chip
                key={id}
                role="radio"
                label={displayName}
                isChosen={id === firstTurn?.childId}
                onPress={() => editor.setValue('childId', id, { shouldDirty: true })}
              />
            ))}
          </Inline>
        </Field>
      )}
    </Card>
  );
}

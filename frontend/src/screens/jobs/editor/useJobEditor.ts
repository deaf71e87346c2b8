import { idField } from '@duckrow/domain/fields';
import { jobDetailsSchema, newJobSchema, type Job } from '@duckrow/domain/jobs/jobs';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEditor, type Editor } from '../../../components/forms/useEditor';
import { chosenFirst } from '../../../features/jobs/plan-preview';
import { STARTER_JOBS, type StarterName } from '../../../features/jobs/starter-jobs';
import { useOnlyChildId } from '../../../hooks/useRecords';
import { useClient } from '../../../providers/client-context';

const jobFormSchema = jobDetailsSchema.extend({ childId: idField.optional() });

const BLANK_JOB = { icon: undefined, weekday: 6, dueTime: '18:00', warnHours: 3 };

export type JobEditor = Editor<z.input<typeof jobFormSchema>, z.output<typeof jobFormSchema>>;

export interface JobEditorStart {
  /** The job to edit. Without one, a new job starts from the child and the starter that are given. */
  job?: Job;
  childId?: string;
  starter?: StarterName;
}

export function useJobEditor({ job, childId, starter }: JobEditorStart): JobEditor {
  const { t } = useTranslation();
  const { outbox, services } = useClient();
  const onlyChildId = useOnlyChildId();
  const firstChildId = childId ?? onlyChildId;
  const { icon, weekday, dueTime, warnHours } = job ?? (starter ? STARTER_JOBS[starter] : BLANK_JOB);

  return useEditor({
    schema: jobFormSchema,
    defaultValues: {
      title: job?.title ?? (starter ? t(`jobs.starters.${starter}`) : ''),
      doneMeans: job?.doneMeans ?? '',
      childIds: job?.childIds ?? (firstChildId ? [firstChildId] : []),
      icon,
      weekday,
      dueTime,
      warnHours,
    },
    onSave: async (values, changes) => {
      const first = chosenFirst(values);
      if (job) return outbox.add('editJob', { id: job.id, changes: { ...changes, childId: first } });
      const input = { ...values, id: services.system.newId(), childId: first ?? values.childIds[0] };
      return outbox.add('createJob', newJobSchema.parse(input));
    },
  });
}

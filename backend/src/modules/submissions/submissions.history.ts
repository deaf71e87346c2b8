import { idField } from '@duckrow/domain/fields';
import type { ApprovedWork } from '@duckrow/domain/submissions';
import { historyQuerySchema } from '@duckrow/domain/sync';
import type { z } from 'zod';
import type { FamilyContext } from '../../context';
import { NoRightError } from '../../errors';
import { requireChildOfFamily } from '../members/members.guards';
import { findTask } from '../tasks/tasks.repository';
import { REVIEWABLES } from './submissions.kinds';
import { listApproved } from './submissions.repository';

export const workHistoryQuerySchema = historyQuerySchema.extend({ childId: idField.optional() });

/** Parents read any child's history, or everyone's together; a child reads their own. */
function whoseHistory(context: FamilyContext, askedFor: string | undefined): string | undefined {
  const { member } = context;
  if (member.role === 'parent') return askedFor && requireChildOfFamily(context, askedFor).id;
  if (askedFor && askedFor !== member.id) throw new NoRightError();
  return member.id;
}

export function readWorkHistory(
  context: FamilyContext,
  { childId, ...page }: z.output<typeof workHistoryQuerySchema>,
): ApprovedWork[] {
  return listApproved(context, whoseHistory(context, childId), page).map((submission) => ({
    ...submission,
    title: REVIEWABLES[submission.kind].titleOf(context, submission),
    task: findTask(context.db, submission.itemId) ?? null,
  }));
}

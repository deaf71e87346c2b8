import {
  applyDeadlineEdit,
  buildDeadline,
  mayChangeDeadline,
  wasPastWhenMade,
  type Deadline,
  type DeadlineEdit,
  type NewDeadline,
} from '@duckrow/domain/deadlines';
import type { FamilyContext, FamilyScope } from '../../context';
import { InvalidError, NoRightError } from '../../errors';
import { requireChildOfFamily, requireParent } from '../members/members.guards';
import { askToReschedule } from '../push/push.reschedule';
import { requireVisible } from '../sync/sync.source';
import {
  deadlineSource,
  deleteDeadlineRow,
  listDeadlinesCreatedBy,
  listDeadlinesOfChild,
  saveDeadline,
} from './deadlines.repository';

export function createDeadline(context: FamilyContext, input: NewDeadline): Deadline {
  if (input.childId !== context.member.id) requireParent(context.member);
  const child = requireChildOfFamily(context, input.childId);
  if (wasPastWhenMade(input, context.now)) throw new InvalidError('due-in-past');

  askToReschedule(context, [child.id]);
  return saveDeadline(context, buildDeadline(input, context));
}

export function editDeadline(context: FamilyContext, id: string, edit: DeadlineEdit): Deadline {
  const deadline = requireVisible(context, deadlineSource, id);
  const onlyTicksDone = Object.keys(edit).every((field) => field === 'done');
  if (!onlyTicksDone && !mayChangeDeadline(context.member, deadline)) throw new NoRightError();

  askToReschedule(context, [deadline.childId]);
  return saveDeadline(context, applyDeadlineEdit(deadline, edit));
}

export function deleteDeadline(context: FamilyContext, id: string): void {
  const deadline = requireVisible(context, deadlineSource, id);
  if (!mayChangeDeadline(context.member, deadline)) throw new NoRightError();

  askToReschedule(context, [deadline.childId]);
  deleteDeadlineRow(context, id);
}

export function forgetMemberInDeadlines(scope: FamilyScope, memberId: string): void {
  for (const own of listDeadlinesOfChild(scope.db, memberId)) deleteDeadlineRow(scope, own.id);
  for (const made of listDeadlinesCreatedBy(scope.db, memberId))
    saveDeadline(scope, { ...made, createdBy: null });
}

import type { PointEntry } from '@duckrow/domain/competitions/competitions';
import { idField } from '@duckrow/domain/fields';
import { historyQuerySchema } from '@duckrow/domain/sync';
import type { z } from 'zod';
import type { FamilyContext } from '../../context';
import { InvalidError } from '../../errors';
import { competitionSource } from '../competitions/competitions.repository';
import { memberSource } from '../members/members.repository';
import { requireVisible } from '../sync/sync.source';
import { listEntryPage } from './point-entries.repository';

export const entryHistoryQuerySchema = historyQuerySchema.extend({
  competitionId: idField.optional(),
  memberId: idField.optional(),
});

export function readEntryHistory(
  context: FamilyContext,
  { competitionId, memberId, ...page }: z.output<typeof entryHistoryQuerySchema>,
): PointEntry[] {
  if (competitionId && !memberId) {
    requireVisible(context, competitionSource, competitionId);
    return listEntryPage(context.db, 'competitionId', competitionId, page);
  }
  if (memberId && !competitionId) {
    requireVisible(context, memberSource, memberId);
    return listEntryPage(context.db, 'memberId', memberId, page);
  }
  throw new InvalidError('invalid', 'Give either competitionId or memberId.');
}

import type { Member } from './members';
import type { FamilyRecord } from './records';

/** A book or an achievement: added by the child, or by a parent who acts for them. */
export interface CreatedRecord extends FamilyRecord {
  childId: string;
  /** Null once the parent who added it has left. */
  createdBy: string | null;
}

/** Only its creator edits or deletes a record. When they have left, it passes to its child and the parents. */
export function mayChangeRecord(member: Member, record: CreatedRecord): boolean {
  if (record.createdBy) return record.createdBy === member.id;
  return member.role === 'parent' || record.childId === member.id;
}

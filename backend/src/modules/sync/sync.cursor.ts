import { WEEK } from '@duckrow/domain/time/instants';
import type { FamilyScope } from '../../context';
import { epochOf, lastPosition } from './sync.repository';

/** How far a phone has followed its family's changes. */
export interface Cursor {
  epoch: string;
  position: number;
  /** When the phone last got a whole copy, in milliseconds. */
  copiedAt: number;
}

export function formatCursor({ epoch, position, copiedAt }: Cursor): string {
  return `${epoch}.${position}.${copiedAt}`;
}

export function parseCursor(text: string | undefined): Cursor | undefined {
  const [, epoch, position, copiedAt] = /^(\w+)\.(\d{1,15})\.(\d{1,15})$/.exec(text ?? '') ?? [];
  return epoch ? { epoch, position: Number(position), copiedAt: Number(copiedAt) } : undefined;
}

/** The cursor of a whole copy made now. */
export function latestCursor(scope: FamilyScope): Cursor {
  return { epoch: epochOf(scope.db), position: lastPosition(scope), copiedAt: Date.parse(scope.now) };
}

/** A phone starts afresh after a restore, and once a week, which is how old history leaves its cache. */
export function canContinue(cursor: Cursor, latest: Cursor): boolean {
  return (
    cursor.epoch === latest.epoch &&
    cursor.position <= latest.position &&
    latest.copiedAt - cursor.copiedAt < WEEK
  );
}

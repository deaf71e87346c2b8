import type { CollectionName } from '@duckrow/domain/records';
import type { Feed } from '@duckrow/domain/sync';
import type { FamilyContext } from '../../context';
import { SOURCES } from '../sources';
import { canContinue, formatCursor, latestCursor, parseCursor, type Cursor } from './sync.cursor';
import { listChangesAfter } from './sync.repository';
import { isInAudience, listVisible, shownTo, type Identified } from './sync.source';

export type AnyFeed = Feed<Record<CollectionName, Identified[]>>;

function wholeCopy(context: FamilyContext, latest: Cursor): AnyFeed {
  const lists = Object.values(SOURCES).map(
    (source) => [source.collection, listVisible(context, source)] as const,
  );
  return { cursor: formatCursor(latest), fresh: true, records: Object.fromEntries(lists), removed: {} };
}

function changesSince(context: FamilyContext, since: Cursor, position: number): AnyFeed {
  const feed: AnyFeed = {
    cursor: formatCursor({ ...since, position }),
    fresh: false,
    records: {},
    removed: {},
  };
  if (since.position === position) return feed;

  for (const { collection, id, seenBy } of listChangesAfter(context, since.position)) {
    if (!isInAudience(context.member, seenBy)) continue;
    const source = SOURCES[collection];
    const record = source.find(context.db, id);
    const shown = record && shownTo(context.member, source, [record])[0];
    if (shown) (feed.records[collection] ??= []).push(shown);
    else (feed.removed[collection] ??= []).push(id);
  }
  return feed;
}

/** What has changed for the caller after a cursor, or a whole copy where the cursor cannot be continued. */
export function readFeed(context: FamilyContext, sinceText: string | undefined): AnyFeed {
  const since = parseCursor(sinceText);
  const latest = latestCursor(context);
  return since && canContinue(since, latest)
    ? changesSince(context, since, latest.position)
    : wholeCopy(context, latest);
}

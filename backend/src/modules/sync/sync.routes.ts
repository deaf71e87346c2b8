import { hasNews, syncQuerySchema } from '@duckrow/domain/sync';
import { SECOND } from '@duckrow/domain/time/instants';
import { Router, type Request } from 'express';
import { answer, answerCompressed } from '../../middleware/answers';
import { asMember } from '../../middleware/caller';
import { readFeed, type AnyFeed } from './sync.service';

/** Each look checks the session again, since it may have ended during the wait. */
function look(request: Request, since: string | undefined): { familyId: string; feed: AnyFeed } {
  return asMember(request, (context) => ({ familyId: context.family.id, feed: readFeed(context, since) }));
}

export const syncRoutes = Router();

syncRoutes.get('/', async (request, response) => {
  const { waitingSyncs } = request.app.locals.runtime;
  const { since, wait } = syncQuerySchema.parse(request.query);
  const giveUpAt = performance.now() + wait * SECOND;

  let seen = look(request, since);
  while (
    !hasNews(seen.feed) &&
    (await waitingSyncs.nextChange(seen.familyId, giveUpAt - performance.now(), response))
  ) {
    seen = look(request, since);
  }
  if (hasNews(seen.feed)) answerCompressed(response, seen.feed);
  else answer(response, seen.feed);
});

import { bodyOf } from '../server/people';

const NAMED_BY = {
  '/members': 'displayName',
  '/competitions': 'name',
  '/tasks': 'title',
  '/jobs': 'title',
  '/reminders': 'title',
  '/deadlines': 'title',
  '/countdowns': 'title',
};

/** Stretches the demo family's names and titles to near their limits. */
export async function lengthenNames(parent) {
  for (const [route, field] of Object.entries(NAMED_BY)) {
    const ending =
      route === '/members'
        ? ' Wilhelmina Featherstone'
        : ' before anyone else comes home on a rainy afternoon';
    const editable = (await parent.list(route)).filter(
      ({ role, status }) => role !== 'parent' && status !== 'finished',
    );
    for (const record of editable)
      await bodyOf(parent.patch(`${route}/${record.id}`, { [field]: record[field] + ending }));
  }
}

import { addDeadline, wokenBy } from '../../../../test/factories/planner';
import { bodyOf, familyOfFour, familyOfTwo } from '../../../../test/server/people';

async function childWithDeadlineFrom(creator) {
  const family = await familyOfFour();
  const deadline = await bodyOf(addDeadline(family[creator], family.child));
  return { ...family, deadline, path: `/deadlines/${deadline.id}` };
}

describe('adding a deadline', () => {
  test('a sibling does not see it', async () => {
    const { sibling } = await childWithDeadlineFrom('child');

    expect(await sibling.list('/deadlines')).toEqual([]);
  });

  test('a child cannot add one for a sibling', async () => {
    const { child, sibling } = await familyOfFour();

    expect((await addDeadline(child, sibling)).status).toBe(403);
  });

  test('a past due date is refused', async () => {
    const { child } = await familyOfTwo();

    const response = await addDeadline(child, child, { dueAt: '2027-01-07T08:59:00Z' });

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'due-in-past' } } });
  });

  test('one made offline still arrives after its date', async () => {
    const { child } = await familyOfTwo();

    const response = await addDeadline(child, child, {
      createdAt: '2027-01-04T09:00:00Z',
      dueAt: '2027-01-06T09:00:00Z',
    });

    expect(response.status).toBe(201);
  });

  test('one that was already past when it was made offline is refused', async () => {
    const { child } = await familyOfTwo();

    const response = await addDeadline(child, child, {
      createdAt: '2027-01-06T09:00:00Z',
      dueAt: '2027-01-04T09:00:00Z',
    });

    expect(response.body.error.code).toBe('due-in-past');
  });

  test('a phone whose clock runs ahead can still add one', async () => {
    const { child } = await familyOfTwo();

    const response = await addDeadline(child, child, { createdAt: '2028-01-01T09:00:00Z' });

    expect(response.status).toBe(201);
  });

  test('an eleventh alert is refused', async () => {
    const { child } = await familyOfTwo();

    const response = await addDeadline(child, child, { offsetsMin: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] });

    expect(response.body.error.code).toBe('alert-limit');
  });

  test('a parent’s wakes the child’s phone', async () => {
    const { parent, child } = await familyOfTwo();

    expect(await wokenBy(addDeadline(parent, child), [parent, child])).toEqual(['Mia']);
  });

  test('a child’s own wakes nobody', async () => {
    const { parent, child } = await familyOfTwo();

    expect(await wokenBy(addDeadline(child, child), [parent, child])).toEqual([]);
  });
});

describe('changing a deadline', () => {
  test.each(['child', 'parent'])('the %s can edit one that the child made', async (editor) => {
    const { deadline, path, ...family } = await childWithDeadlineFrom('child');

    const edited = await bodyOf(family[editor].patch(path, { title: 'Decimals' }));

    expect(edited).toEqual({ ...deadline, title: 'Decimals' });
  });

  test('a child can delete their own', async () => {
    const { child, path } = await childWithDeadlineFrom('child');

    await child.delete(path);

    expect(await child.list('/deadlines')).toEqual([]);
  });

  test('a child can mark a parent’s as done', async () => {
    const { parent, child, deadline, path } = await childWithDeadlineFrom('parent');

    await child.patch(path, { done: true });

    expect(await parent.list('/deadlines')).toEqual([{ ...deadline, done: true }]);
  });

  test('a child cannot move a parent’s while marking it done', async () => {
    const { child, path } = await childWithDeadlineFrom('parent');

    const response = await child.patch(path, { done: true, dueAt: '2027-06-01T09:00:00Z' });

    expect(response.status).toBe(403);
  });

  test('a child cannot delete a parent’s', async () => {
    const { child, path } = await childWithDeadlineFrom('parent');

    expect((await child.delete(path)).status).toBe(403);
  });
});

describe('the list', () => {
  test('it is sorted by due date', async () => {
    const { child, deadline } = await childWithDeadlineFrom('child');

    const sooner = await bodyOf(addDeadline(child, child, { dueAt: '2027-01-08T09:00:00Z' }));

    expect(await child.list('/deadlines')).toEqual([sooner, deadline]);
  });

  test('a deadline that is done leaves it eight weeks after its date', async () => {
    const { server, child, path } = await childWithDeadlineFrom('child');
    await child.patch(path, { done: true });

    server.jumpTo('2027-03-09T09:00Z');

    expect(await child.list('/deadlines')).toEqual([]);
  });

  test('a deadline that is not done stays', async () => {
    const { server, child, deadline } = await childWithDeadlineFrom('child');

    server.jumpTo('2027-03-09T09:00Z');

    expect(await child.list('/deadlines')).toEqual([deadline]);
  });

  test('a parent’s deadline stays without their name when that parent leaves', async () => {
    const { parent, child, deadline } = await childWithDeadlineFrom('parent');
    const { cursor } = await child.sync();

    await bodyOf(parent.delete('/me'));

    expect((await child.sync(cursor)).records.deadlines).toEqual([{ ...deadline, createdBy: null }]);
  });
});

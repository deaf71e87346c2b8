import { randomUUID } from 'node:crypto';
import { activitiesOpenTo, lastActivityForJob } from '@duckrow/domain/competitions/approval-points';
import {
  deleteCompetition,
  logPoints,
  MOST_POINTS,
  pointsIn,
  pointsOf,
  RACE_END,
  raceWithApprovedPhoto,
  raceWithWaitingPhoto,
  readCompetition,
  siblingsInRace,
  withdraw,
} from '../../../../test/factories/competitions';
import { approve, decline, sendProof, undo } from '../../../../test/factories/tasks';
import { bodyOf } from '../../../../test/server/people';

describe('points with an approval', () => {
  test('they are logged for the child whose photo it is', async () => {
    const { child, submission, points } = await raceWithApprovedPhoto();

    expect(await child.list('/point-entries')).toMatchObject([
      { ...points, memberId: child.id, points: 10, submissionId: submission.id },
    ]);
  });

  test('they can win the competition', async () => {
    const { child, competition } = await raceWithApprovedPhoto({ target: 10 });

    expect((await readCompetition(child, competition)).winnerIds).toEqual([child.id]);
  });

  test('a retry counts them once and reports no refusal', async () => {
    const { parent, child, submission, points } = await raceWithApprovedPhoto();

    const answer = await bodyOf(approve(parent, submission, { points }));

    expect(answer.pointsRefusal).toBeUndefined();
    expect(await pointsOf(child)).toBe(10);
  });

  test('a second parent who approves is told that their points were not counted', async () => {
    const { otherParent, child, competition, submission } = await raceWithApprovedPhoto();

    const answer = await bodyOf(approve(otherParent, submission, { points: pointsIn(competition) }));

    expect(answer.pointsRefusal).toBe('already-decided');
    expect(await pointsOf(child)).toBe(10);
  });

  test('the approval stands without them when the competition has finished', async () => {
    const { server, parent, child, competition, submission } = await raceWithWaitingPhoto(MOST_POINTS);
    await server.runUntil(RACE_END);

    const answer = await bodyOf(approve(parent, submission, { points: pointsIn(competition) }));

    expect(answer.pointsRefusal).toBe('competition-finished');
    expect((await child.sync()).records).toMatchObject({ tasks: [{ status: 'approved' }], pointEntries: [] });
  });

  test('the approval stands without them when the competition has gone', async () => {
    const { parent, competition, submission } = await raceWithWaitingPhoto();
    await deleteCompetition(parent, competition);

    const answer = await bodyOf(approve(parent, submission, { points: pointsIn(competition) }));

    expect(answer).toMatchObject({ status: 'approved', pointsRefusal: 'not-found' });
  });

  test('a decline logs none', async () => {
    const { parent, child, competition, submission } = await raceWithWaitingPhoto();

    await bodyOf(decline(parent, submission, { points: pointsIn(competition) }));

    expect(await pointsOf(child)).toBe(0);
  });

  test('they stay when the task is deleted', async () => {
    const { parent, child, task } = await raceWithApprovedPhoto();

    await bodyOf(parent.delete(`/tasks/${task.id}`));

    expect(await child.list('/point-entries')).toMatchObject([{ points: 10, withdrawnAt: null }]);
  });

  test('the other parent’s phone can offer a weekly job’s last activity again', async () => {
    const { server, parent, otherParent, child, competition } = await siblingsInRace();
    const job = await bodyOf(
      parent.post('/jobs', {
        id: randomUUID(),
        childId: child.id,
        title: 'Bins',
        weekday: 7,
        dueTime: '18:00',
        warnHours: 3,
      }),
    );
    const submission = await bodyOf(sendProof(child, job, { kind: 'job', weekOf: job.weekOf }));
    await approve(parent, submission, { points: pointsIn(competition, 5) });

    const { competitions, pointEntries } = (await otherParent.sync()).records;

    const open = activitiesOpenTo(child.id, competitions, server.now());
    expect(lastActivityForJob(job.id, pointEntries, open)).toMatchObject({ name: 'Read 20 minutes' });
  });
});

describe('undoing that approval', () => {
  test('the points are withdrawn', async () => {
    const { server, parent, child, submission } = await raceWithApprovedPhoto();

    await undo(parent, submission);

    expect(await child.list('/point-entries')).toMatchObject([{ withdrawnAt: server.now() }]);
    expect(await pointsOf(child)).toBe(0);
  });

  test('it is refused once their competition has finished', async () => {
    const { parent, sibling, competition, submission } = await raceWithApprovedPhoto();
    await logPoints(parent, competition, sibling, 50);

    const response = await undo(parent, submission);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'undo-points-final' } } });
  });

  test('points that were withdrawn before the finish do not stand in its way', async () => {
    const { parent, sibling, competition, submission, points } = await raceWithApprovedPhoto();
    await withdraw(parent, points);
    await logPoints(parent, competition, sibling, 50);

    const response = await undo(parent, submission);

    expect(response.body.status).toBe('pending');
  });

  test('the points stay when it is refused for another reason', async () => {
    const { parent, child, task, submission } = await raceWithApprovedPhoto();
    await parent.patch(`/tasks/${task.id}`, { rewardGiven: true });

    await undo(parent, submission);

    expect(await pointsOf(child)).toBe(10);
  });

  test('a new approval can bring new points', async () => {
    const { parent, child, competition, submission } = await raceWithApprovedPhoto();
    await undo(parent, submission);

    await approve(parent, submission, { points: pointsIn(competition, 5) });

    expect(await pointsOf(child)).toBe(5);
  });

  test('a new approval cannot bring the withdrawn entry back', async () => {
    const { parent, child, submission, points } = await raceWithApprovedPhoto();
    await undo(parent, submission);

    const answer = await bodyOf(approve(parent, submission, { points }));

    expect(answer.pointsRefusal).toBe('points-sent-before');
    expect(await pointsOf(child)).toBe(0);
  });
});

import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openDatabase } from '@duckrow/backend/db/connection';
import { cleanUp } from '../clean-up';
import { signInCodeFor } from '../factories/accounts';
import { addCompetition, logPoints } from '../factories/competitions';
import { addJob, sendJobProof } from '../factories/jobs';
import { addCountdown, addDeadline, addPeriod, addReminder, addTimetableDay } from '../factories/planner';
import { addAchievement, addBook } from '../factories/records';
import { addTask, submitAndApprove } from '../factories/tasks';
import { bodyOf, callerWith, foundFamily, joinAsChild, signUp } from '../server/people';
import { startServer } from '../server/test-server';

const withUpload = async (person) => ({ ...person, uploadedPath: await person.uploadPhoto() });

/** A family in which the child, and not the sibling, has one record of each kind. */
async function furnishFamily(server) {
  const parent = await withUpload(await foundFamily(server));
  const child = await withUpload(await joinAsChild(parent));
  const sibling = await withUpload(await joinAsChild(parent, 'Leo'));
  const job = await bodyOf(addJob(parent, child));
  const waiting = await bodyOf(sendJobProof(child, job));
  const competition = await bodyOf(addCompetition(parent, [child, sibling], { target: 1000 }));
  return {
    parent,
    child,
    sibling,
    job,
    waiting,
    competition,
    family: parent.family,
    photo: { id: waiting.photoPath },
    activity: competition.activities[0],
    task: await bodyOf(addTask(parent, child)),
    approved: await submitAndApprove(parent, child, await bodyOf(addTask(parent, child))),
    unplayedCompetition: await bodyOf(addCompetition(parent, [child, sibling])),
    entry: await bodyOf(logPoints(parent, competition, child)),
    period: await bodyOf(addPeriod(parent)),
    reminder: await bodyOf(addReminder(parent, child)),
    timetableDay: await bodyOf(addTimetableDay(parent, child)),
    deadline: await bodyOf(addDeadline(child, child)),
    book: await bodyOf(addBook(child, child)),
    achievement: await bodyOf(addAchievement(child, child)),
    countdown: await bodyOf(addCountdown(parent)),
    signInCode: await signInCodeFor(parent, child),
    cursor: (await parent.sync()).cursor,
  };
}

/** Builds two families and a newcomer once for a test file, and returns how to start a server on a copy of them. */
export function prepareNeighbourhood() {
  const media = mkdtempSync(path.join(tmpdir(), 'duckrow-test-'));
  let original;

  beforeAll(async () => {
    const server = await startServer();
    const [home, nextDoor, newcomer] = await Promise.all([
      furnishFamily(server),
      furnishFamily(server),
      signUp(server),
    ]);
    original = { home, nextDoor, newcomer, database: server.runtime.db.$client.serialize() };
    cpSync(server.runtime.mediaFolder.root, media, { recursive: true });
    await cleanUp();
  });

  afterAll(() => rmSync(media, { recursive: true }));

  return async function openNeighbourhood(serverOptions = {}) {
    const { home, nextDoor, newcomer, database } = original;
    const server = await startServer({ db: openDatabase(database), ...serverOptions });
    cpSync(media, server.runtime.mediaFolder.root, { recursive: true });

    const { parent, child, sibling } = home;
    const people = { parent, child, sibling, otherFamily: nextDoor.parent, newcomer, stranger: {} };
    const callers = Object.fromEntries(
      Object.entries(people).map(([name, person]) => [
        name,
        { uploadedPath: child.uploadedPath, ...person, ...callerWith(server, person.token) },
      ]),
    );
    return { server, home, nextDoor, callers };
  };
}

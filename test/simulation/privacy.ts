const anyone = () => true;
const own = (record, childId) => record.childId === childId;

/** Who sees what, written out again here so that a mistake in the server's version shows. */
const CHILD_MAY_HOLD = {
  families: (family) => family.inviteCode === null,
  members: (member) => !JSON.stringify(member).includes('@'),
  competitions: anyone,
  pointEntries: anyone,
  books: anyone,
  tasks: own,
  submissions: own,
  jobWeeks: own,
  jobs: (job, childId) => job.childIds.includes(childId),
  achievements: (achievement, childId) =>
    own(achievement, childId) || (achievement.status === 'approved' && achievement.comment === null),
};

/** Takes `[collection, records]` pairs. */
export function findForbidden(childId, collections) {
  return collections.flatMap(([name, records]) =>
    [...records.values()].filter((record) => !CHILD_MAY_HOLD[name](record, childId)),
  );
}

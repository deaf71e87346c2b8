import { randomUUID } from 'node:crypto';
import { bodyOf, familyOfFour } from '../server/people';
import { approve } from './tasks';

export async function addBook(creator, child, fields = {}) {
  return creator.post('/books', {
    id: randomUUID(),
    childId: child.id,
    title: 'The Secret Garden',
    author: 'Frances Hodgson Burnett',
    coverPath: fields.coverPath ?? (await creator.uploadPhoto()),
    finishedOn: '2027-01-06',
    ...fields,
  });
}

export async function addAchievement(creator, child, fields = {}) {
  return creator.post('/achievements', {
    id: randomUUID(),
    childId: child.id,
    title: 'Swam 25 metres',
    photoPath: fields.photoPath ?? (await creator.uploadPhoto()),
    ...fields,
  });
}

export async function waitingSubmissions(parent) {
  return (await parent.list('/submissions')).filter((submission) => submission.status === 'pending');
}

export async function childWithBook() {
  const family = await familyOfFour();
  return { ...family, book: await bodyOf(addBook(family.child, family.child)) };
}

export async function childWithAchievement() {
  const family = await familyOfFour();
  const achievement = await bodyOf(addAchievement(family.child, family.child));
  const [submission] = await waitingSubmissions(family.parent);
  const edit = (fields) => bodyOf(family.child.patch(`/achievements/${achievement.id}`, fields));
  return { ...family, achievement, submission, edit };
}

export async function childWithApprovedAchievement() {
  const family = await childWithAchievement();
  await bodyOf(approve(family.parent, family.submission, { comment: 'So proud' }));
  return family;
}

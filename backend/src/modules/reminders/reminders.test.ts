import { addReminder, childWithVoiceReminder, uploadClip, wokenBy } from '../../../../test/factories/planner';
import { bodyOf, familyOfFour, familyOfTwo, foundFamily } from '../../../../test/server/people';

describe('setting a reminder', () => {
  test('it is listed for its child, switched on', async () => {
    const { parent, child } = await familyOfTwo();

    const reminder = await bodyOf(addReminder(parent, child));

    expect(await child.list('/reminders')).toEqual([{ ...reminder, active: true }]);
  });

  test('a sibling does not see it', async () => {
    const { sibling } = await childWithVoiceReminder(familyOfFour);

    expect(await sibling.list('/reminders')).toEqual([]);
  });

  test('a child cannot set one', async () => {
    const { child } = await familyOfTwo();

    expect((await addReminder(child, child)).status).toBe(403);
  });

  test('it cannot be moved to a member of another family', async () => {
    const { server, parent, reminder } = await childWithVoiceReminder();
    const neighbour = await foundFamily(server);

    const response = await parent.patch(`/reminders/${reminder.id}`, { targetMemberId: neighbour.id });

    expect(response.status).toBe(403);
  });

  test('one that moves to a sibling leaves the first child’s phone', async () => {
    const { parent, child, sibling, reminder } = await childWithVoiceReminder(familyOfFour);
    const { cursor } = await child.sync();

    await parent.patch(`/reminders/${reminder.id}`, { targetMemberId: sibling.id });

    expect((await child.sync(cursor)).removed).toEqual({ reminders: [reminder.id] });
  });
});

describe('waking closed apps', () => {
  test('a new reminder wakes only its child', async () => {
    const { parent, otherParent, child, sibling } = await familyOfFour();

    expect(await wokenBy(addReminder(parent, child), [parent, otherParent, child, sibling])).toEqual(['Mia']);
  });

  test('a parent who hears the children’s reminders is woken too', async () => {
    const { parent, otherParent, child } = await familyOfFour();
    await bodyOf(otherParent.patch(`/members/${otherParent.id}`, { hearsChildren: true }));

    expect(await wokenBy(addReminder(parent, child), [otherParent])).toEqual(['Dad']);
  });

  test('moving a reminder wakes both children', async () => {
    const { parent, child, sibling, reminder } = await childWithVoiceReminder(familyOfFour);

    const move = parent.patch(`/reminders/${reminder.id}`, { targetMemberId: sibling.id });

    expect(await wokenBy(move, [child, sibling])).toEqual(['Mia', 'Leo']);
  });

  test('deleting a reminder wakes its child', async () => {
    const { parent, child, reminder } = await childWithVoiceReminder();

    expect(await wokenBy(parent.delete(`/reminders/${reminder.id}`), [child])).toEqual(['Mia']);
  });
});

describe('voice clips', () => {
  test('a voice reminder needs one', async () => {
    const { parent, child } = await familyOfTwo();

    const response = await addReminder(parent, child, { kind: 'voice' });

    expect(response.body.error.code).toBe('clip-required');
  });

  test('an edit cannot leave a voice reminder without one', async () => {
    const { parent, reminder } = await childWithVoiceReminder();

    const response = await parent.patch(`/reminders/${reminder.id}`, { audioPath: null });

    expect(response.body.error.code).toBe('clip-required');
  });

  test('a photo is not a clip', async () => {
    const { parent, child } = await familyOfTwo();

    const response = await addReminder(parent, child, {
      kind: 'voice',
      audioPath: await parent.uploadPhoto(),
    });

    expect(response.status).toBe(415);
  });

  test('a sibling cannot play it', async () => {
    const { sibling, reminder } = await childWithVoiceReminder(familyOfFour);

    expect((await sibling.get(`/media/${reminder.audioPath}`)).status).toBe(403);
  });

  test('an edit of the title keeps it', async () => {
    const { parent, child, reminder } = await childWithVoiceReminder();

    await bodyOf(parent.patch(`/reminders/${reminder.id}`, { title: 'Scales' }));

    expect((await child.get(`/media/${reminder.audioPath}`)).status).toBe(200);
  });

  test('a new recording deletes the old one', async () => {
    const { server, parent, reminder } = await childWithVoiceReminder();
    const audioPath = await uploadClip(parent);

    await parent.patch(`/reminders/${reminder.id}`, { audioPath });

    expect(server.storedFiles()).toEqual([audioPath]);
  });

  test('switching to text deletes it', async () => {
    const { server, parent, reminder } = await childWithVoiceReminder();

    await parent.patch(`/reminders/${reminder.id}`, { kind: 'text' });

    expect(server.storedFiles()).toEqual([]);
  });

  test('deleting the reminder deletes it', async () => {
    const { server, parent, reminder } = await childWithVoiceReminder();

    await parent.delete(`/reminders/${reminder.id}`);

    expect(server.storedFiles()).toEqual([]);
  });

  test('it stays when the parent who recorded it leaves', async () => {
    const { parent, child, reminder } = await childWithVoiceReminder(familyOfFour);

    await bodyOf(parent.delete('/me'));

    expect((await child.get(`/media/${reminder.audioPath}`)).status).toBe(200);
  });

  test('it goes when its child leaves', async () => {
    const { server, child } = await childWithVoiceReminder();

    await bodyOf(child.delete('/me'));

    expect(server.storedFiles()).toEqual([]);
  });
});

import { addCompetition } from '../factories/competitions';
import { bodyOf, joinAsChild } from '../server/people';

/** Leo joins the family, and Mum sets up a race between him and `child`. */
export async function raceAgainstLeo(parent, child, fields = {}) {
  const leo = await joinAsChild(parent, 'Leo');
  return { leo, competition: await bodyOf(addCompetition(parent, [child, leo], fields)) };
}

/** A participant's lane, by all that a screen reader says of it. */
export const lane = (phone, name) => phone.page.getByRole('group', { name, exact: true });

export async function openRace(phone, name = 'January race') {
  await phone.openTab('Competitions');
  await phone.row(name).click();
}

/** Three taps, from the competition. */
export async function logActivity(phone, who, activity) {
  await phone.tap('Log activity');
  await phone.choice(who).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: activity }).click();
}

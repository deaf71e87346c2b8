import { createI18n } from '../../frontend/src/i18n/i18n';
import { applyFeed } from '../../frontend/src/store/records';
import { LONDON, makeRota, THURSDAY } from './rotas';

const MEMBERS = [
  { id: 'mum', role: 'parent', displayName: 'Mum' },
  { id: 'dad', role: 'parent', displayName: 'Dad' },
  { id: 'mia', role: 'child', displayName: 'Mia' },
  { id: 'leo', role: 'child', displayName: 'Leo' },
].map((member) => ({ ...member, language: 'en', mutedTopics: [], hearsChildren: false }));

const withDefaults =
  (defaults) =>
  (fields = {}) => ({ ...defaults, ...fields });

export const aJob = (fields = {}) => makeRota(fields).jobs[0];

export const aReminder = withDefaults({
  id: 'piano',
  targetMemberId: 'mia',
  title: 'Practise piano',
  kind: 'text',
  time: '17:00',
  weekdays: [1],
  scope: 'always',
  active: true,
});

export const aBagDay = withDefaults({
  id: 'monday',
  childId: 'mia',
  weekday: 1,
  items: ['PE kit', 'Recorder'],
  remindAt: '19:00',
});

export const aDeadline = withDefaults({
  id: 'fractions',
  childId: 'mia',
  type: 'test',
  subject: 'Maths',
  title: 'Fractions',
  dueAt: '2027-01-11T09:00:00.000Z',
  offsetsMin: [1440],
  done: false,
});

export const aPeriod = withDefaults({ id: 'spring', kind: 'term', start: '2027-03-01', end: '2027-03-20' });

/** These lists of records as Mia sees them on a Thursday morning in London, unless told otherwise. */
export function viewpointOn(lists, { as = 'mia', now = THURSDAY, zone = LONDON, ...settings } = {}) {
  const me = { ...MEMBERS.find(({ id }) => id === as), ...settings };
  return {
    records: applyFeed({}, { records: { members: MEMBERS, ...lists }, removed: {} }),
    me,
    zone,
    now: new Date(now).toISOString(),
    t: createI18n().getFixedT(me.language),
    uses24HourClock: true,
  };
}

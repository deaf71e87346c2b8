/**
 * Every screen of the demo family, as `[name, ...steps]` from a tab. A step is the key of a button's label, or says
 * what else to tap: a `row` by its words or their key, a `segment`, or a button that asks for a `photo`.
 */
const row = (words) => ({ row: words });
const segment = (key) => ({ segment: key });

const EVERYONE = {
  Home: [
    ['home'],
    ['tasks', 'shortcuts.Tasks'],
    ['task-declined', row('Brush the dog')],
    ['task-sent', row('Tidy your room')],
    ['rewards', 'shortcuts.Rewards'],
    ['approved-work', 'shortcuts.WorkHistory'],
    ['photo', 'shortcuts.WorkHistory', row('Put the bins out')],
    ['jobs', 'shortcuts.Jobs'],
    ['job-week', 'shortcuts.Jobs', row('Put the bins out')],
    ['deadlines', 'shortcuts.Deadlines'],
    ['deadline', 'shortcuts.Deadlines', row('Fractions')],
    ['deadline-editor', 'shortcuts.Deadlines', 'deadlines.add'],
    ['deadline-custom-alert', 'shortcuts.Deadlines', 'deadlines.add', 'deadlineAlerts.custom'],
    ['timetable', 'shortcuts.Timetable'],
    ['reminders', 'shortcuts.Reminders'],
    ['reminder', 'shortcuts.Reminders', row('Recorder practice')],
    ['countdowns', 'shortcuts.Countdowns'],
  ],
  Calendar: [['calendar'], ['agenda', segment('calendar.views.agenda')]],
  Records: [
    ['books'],
    ['book', row('Heidi')],
    ['book-editor', 'books.add'],
    ['achievements', segment('achievements.tab')],
    ['achievement', row('First prize for painting')],
    ['achievement-editor', 'achievements.add'],
  ],
  Competitions: [
    ['competitions'],
    ['race-first-to', row('Helping hands')],
    ['race-most-points', row('Bookworm cup')],
    ['race-finished', row('Garden dash')],
    ['race-entries', row('Garden dash'), row('race.allEntries')],
  ],
  Family: [
    ['family'],
    ['member', row('Mia')],
    ['points', row('Mia'), row('member.points')],
    ['profile-editor', row('Mia'), row('member.profile')],
    ['periods', row('family.periods')],
    ['settings', 'settings.title'],
    ['language', 'settings.title', row('common.language')],
    ['password', 'settings.title', row('password.change')],
    ['delete-my-data', 'settings.title', row('myData.delete')],
  ],
};

const PARENT_ONLY = {
  Home: [
    ['add-menu', 'add.title'],
    ['child-day', row('Leo')],
    ['queue', 'shortcuts.Queue'],
    ['review', 'shortcuts.Queue', row('Tidy your room')],
    ['review-decline', 'review.title', 'review.decline'],
    ['task-editor', 'shortcuts.Tasks', 'tasks.add'],
    ['task-picture', 'shortcuts.Tasks', 'tasks.add', 'icons.choose'],
    ['job-new', 'shortcuts.Jobs', 'jobs.add'],
    ['job-editor', 'shortcuts.Jobs', row('Put the bins out'), 'common.more', 'common.edit'],
    ['timetable-editor', 'shortcuts.Timetable', row('19:00')],
    ['reminder-editor', 'shortcuts.Reminders', 'reminders.add'],
    ['countdown-editor', 'shortcuts.Countdowns', row('Trip to the seaside')],
  ],
  Competitions: [
    ['competition-editor', 'competitions.new'],
    ['rematch', row('Garden dash'), 'competitions.rematch'],
    ['log-activity', row('Helping hands'), 'race.log'],
  ],
  Family: [
    ['child-editor', 'common.addChild'],
    ['child-invite', 'common.addChild', row('member.showInvite')],
    ['child-sign-in-code', row('Ava'), row('member.signInCodeDetail')],
    ['parent-invite', 'invite.parent'],
    ['period-editor', row('family.periods'), 'periods.add'],
    ['family-name', 'settings.title', row('settings.familyName')],
    ['time-zone', 'settings.title', row('timeZone.title')],
  ],
};

const CHILD_ONLY = { Home: [['send-photo', { photo: 'photo.take' }]] };

function toStops(...groups) {
  return groups.flatMap((group) =>
    Object.entries(group).flatMap(([tab, stops]) => stops.map(([name, ...steps]) => ({ tab, name, steps }))),
  );
}

export const STOPS = { parent: toStops(EVERYONE, PARENT_ONLY), child: toStops(EVERYONE, CHILD_ONLY) };

import calendar from './calendar.json';
import competitions from './competitions.json';
import core from './core.json';
import family from './family.json';
import jobs from './jobs.json';
import notifications from './notifications.json';
import planner from './planner.json';
import records from './records.json';
import school from './school.json';

export const en = {
  ...core,
  ...jobs,
  ...competitions,
  ...planner,
  ...school,
  ...records,
  ...calendar,
  ...notifications,
  ...family,
};

import { buildRota } from '@duckrow/domain/jobs/rota';
import {
  at,
  BINS,
  LONDON,
  makeRota,
  NEXT_WEEK,
  sharedRota,
  THURSDAY,
  withEdit,
  withTry,
} from '../../../../test/factories/rotas';
import { previewPlan } from './plan-preview';

const ORIGIN = { family: { id: 'family', timezone: LONDON }, now: THURSDAY };

const previewEdit = (rota, choices = {}) =>
  previewPlan(rota, rota.jobs[0], { ...BINS, childIds: ['mia', 'leo'], ...choices }, ORIGIN);

const previewNew = (choices = {}) => previewEdit(buildRota([], [], LONDON), choices);

test('the child who was picked first goes first', () => {
  expect(previewNew({ childIds: ['leo', 'mia'] }).firstTurn.childId).toBe('leo');
});

test('a child who is put first gets the first warning', () => {
  expect(previewNew({ childId: 'leo' }).warnedWeek).toMatchObject({
    childId: 'leo',
    warnAt: at('2027-01-09T15:00Z'),
  });
});

test('a child who was put first and then taken out has no turn', () => {
  expect(previewNew({ childId: 'ava' }).firstTurn.childId).toBe('mia');
});

test('once this week has a photo, the next warning is the other child’s', () => {
  expect(previewEdit(withTry(sharedRota())).warnedWeek).toMatchObject({ childId: 'leo', weekOf: NEXT_WEEK });
});

test('a paused job’s next warning comes after the pause', () => {
  const rota = withEdit(sharedRota(), { pausedUntil: '2027-03-01' });

  expect(previewEdit(rota).warnedWeek.warnAt).toBe(at('2027-03-06T15:00Z'));
});

test('a new job whose warning time has passed rings at once', () => {
  expect(previewNew({ warnHours: 72 }).ringsAtOnce).toBe(true);
});

test('a warning that has rung does not ring again on saving', () => {
  expect(previewEdit(sharedRota({ warnHours: 72 }), { warnHours: 72 }).ringsAtOnce).toBe(false);
});

test('moving a job to a day that has gone makes this week overdue', () => {
  expect(previewEdit(makeRota(), { weekday: 2 }).becomesOverdue).toBe(true);
});

test('a new job on a day that has gone starts next week instead', () => {
  expect(previewNew({ weekday: 2 })).toMatchObject({
    becomesOverdue: false,
    firstTurn: { weekOf: NEXT_WEEK },
  });
});

import { addTime, DAY, HOUR, MINUTE, SECOND } from '@duckrow/domain/time/instants';
import { FakeNotifications } from '../../../../dev/stand-ins/fake-notifications';
import { THURSDAY } from '../../../../test/factories/rotas';
import { applyPlan } from './apply-plan';

const PLAN_END = addTime(THURSDAY, 14 * DAY);

function ringingIn(delay, fields = {}) {
  const link = { kind: 'reminder', id: 'piano' };
  return { id: `in-${delay}`, fireAt: addTime(THURSDAY, delay), title: 'Piano', body: '', link, ...fields };
}

async function phoneHolding(...held) {
  const notifications = new FakeNotifications();
  for (const notification of held) await notifications.schedule(notification);
  const services = { notifications, clock: { now: () => THURSDAY } };
  return {
    schedule: jest.spyOn(notifications, 'schedule'),
    list: () => notifications.listScheduled(),
    apply: (planned, { rearmsAll = false } = {}) =>
      applyPlan(services, { notifications: planned, until: PLAN_END }, rearmsAll),
  };
}

test('only what differs is scheduled', async () => {
  const phone = await phoneHolding(ringingIn(HOUR), ringingIn(DAY));
  const renamed = ringingIn(DAY, { title: 'Violin' });

  await phone.apply([ringingIn(HOUR), renamed]);

  expect(phone.schedule.mock.calls).toEqual([[renamed]]);
});

test('a null week and an absent one are the same', async () => {
  const phone = await phoneHolding(ringingIn(HOUR));

  await phone.apply([ringingIn(HOUR, { link: { kind: 'reminder', id: 'piano', weekOf: null } })]);

  expect(phone.schedule).not.toHaveBeenCalled();
});

test('re-arming schedules even what the phone already lists', async () => {
  const phone = await phoneHolding(ringingIn(HOUR));

  await phone.apply([ringingIn(HOUR)], { rearmsAll: true });

  expect(phone.schedule).toHaveBeenCalledTimes(1);
});

test('one that is just overdue is left to ring, and an old one is cancelled', async () => {
  const phone = await phoneHolding(ringingIn(-10 * MINUTE), ringingIn(-DAY));

  await phone.apply([]);

  expect(await phone.list()).toEqual([ringingIn(-10 * MINUTE)]);
});

test('one that is due within seconds is skipped, and the schedule does not claim it', async () => {
  const phone = await phoneHolding();

  const until = await phone.apply([ringingIn(2 * SECOND)]);

  expect(await phone.list()).toEqual([]);
  expect(until).toBe(addTime(THURSDAY, SECOND));
});

test('one that is due within seconds and already scheduled still counts', async () => {
  const phone = await phoneHolding(ringingIn(2 * SECOND));

  expect(await phone.apply([ringingIn(2 * SECOND)], { rearmsAll: true })).toBe(PLAN_END);
});

describe('when the phone refuses one', () => {
  async function applyWithFirstRefused() {
    const phone = await phoneHolding();
    phone.schedule.mockRejectedValueOnce(new Error('Refused'));
    return { phone, until: await phone.apply([ringingIn(HOUR), ringingIn(DAY)]) };
  }

  test('the rest are scheduled', async () => {
    const { phone } = await applyWithFirstRefused();

    expect(await phone.list()).toEqual([ringingIn(DAY)]);
  });

  test('the schedule reaches only to just before it', async () => {
    const { until } = await applyWithFirstRefused();

    expect(until).toBe(addTime(THURSDAY, HOUR - SECOND));
  });
});

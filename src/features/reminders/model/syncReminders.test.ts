import { buildPact, NOW, TODAY } from '@test/builders';
import { createFakePush } from '@test/fakePush';

import { planReminders } from './planReminders';
import { clearNotifications, syncReminders } from './syncReminders';

function createPlan(setting, now = NOW) {
  const plan = planReminders(
    { pacts: [buildPact()], settings: { 'pact-1': setting }, moodEntries: {} },
    new Date(now),
  );
  return { ...plan, pending: plan.pending.filter(({ target }) => target.type === 'checkIn') };
}

test('a repeated sync adds no notification', async () => {
  const push = createFakePush();
  await Promise.all([syncReminders(push, createPlan()), syncReminders(push, createPlan())]);
  expect(await push.listIds()).toHaveLength(3);
});

test('schedules a listed reminder again, whose alarm the system may have dropped', async () => {
  const push = createFakePush();
  await syncReminders(push, createPlan());
  push.schedule.mockClear();
  await syncReminders(push, createPlan());
  expect(push.schedule).toHaveBeenCalledTimes(3);
});

test('replaces the reminders whose time changed', async () => {
  const push = createFakePush();
  await syncReminders(push, createPlan());
  await syncReminders(push, createPlan({ mode: 'custom', time: '18:00' }));
  expect(push.listNotifications().map(({ fireAt }) => fireAt.getUTCHours())).toEqual([18, 18, 18]);
});

test('keeps a reminder that has just become due', async () => {
  const push = createFakePush();
  await syncReminders(push, createPlan());
  await syncReminders(push, createPlan(undefined, `${TODAY}T20:00:01Z`));
  expect(push.cancel).not.toHaveBeenCalled();
});

test('keeps notifications that are not reminders', async () => {
  const push = createFakePush();
  await push.present({ id: 'inbox:item-1' });
  await syncReminders(push, createPlan({ mode: 'off' }));
  expect(await push.listIds()).toEqual(['inbox:item-1']);
});

test('a clear waits for the sync in progress', async () => {
  const push = createFakePush();
  await Promise.all([syncReminders(push, createPlan()), clearNotifications(push)]);
  expect(await push.listIds()).toEqual([]);
});

test('a failed sync does not block the next', async () => {
  const push = createFakePush();
  push.schedule.mockRejectedValueOnce(new Error('Scheduling failed.'));
  await expect(syncReminders(push, createPlan())).rejects.toThrow('Scheduling failed.');
  await syncReminders(push, createPlan());
  expect(await push.listIds()).toHaveLength(3);
});

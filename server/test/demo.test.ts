import { expect, test } from 'vitest';
import { seedDemo } from '../dev/demo/seed.js';
import { server, setTime, setUpServer } from './support/server.js';
import { signIn } from './support/users.js';

setUpServer();

test.each([
  ['just after midnight', 'Asia/Seoul', '2027-01-14T00:00:30+09:00', 12],
  ['in the wake window, after a clock change', 'America/New_York', '2027-03-16T06:52:00-04:00', 12],
  ['late in the evening', 'America/Los_Angeles', '2027-11-09T23:55:00-08:00', 13],
])('the demo can be seeded %s', async (_description, timeZone, now, streakCount) => {
  setTime(now);
  await seedDemo(server.dependencies, timeZone);
  const remy = await signIn('remy@example.com', timeZone);
  expect((await remy.get('/home')).dayOffRequests).toMatchObject([{ canVote: true }]);
  const { misses } = await remy.get('/me/misses');
  expect(misses).toMatchObject([{ messages: { length: 2 } }]);
  const mina = await signIn('mina@example.com', timeZone);
  expect(mina.user.pro.source).toBe('subscription');
  expect(await mina.get('/me/referrals')).toMatchObject({ checkedInCount: 2, rewardedAt: null });
  expect((await mina.get('/me/treats?status=open')).items).toContainEqual(
    expect.objectContaining({ direction: 'owed' }),
  );
  expect((await mina.get('/me/treats?status=done')).items).toHaveLength(1);
  expect(await mina.get('/home')).toMatchObject({
    streak: { count: streakCount },
    pacts: { length: 8 },
    joinRequests: [{ person: { displayName: 'Sora' } }],
    challenges: [{ canVote: true, checkIn: { photoId: expect.any(String) } }],
    dayOffRequests: [],
    hasUnseenMiss: false,
    pet: { seals: { length: 9 }, adventure: null, unseenPostcardAt: null },
  });
  expect(await mina.get('/me/pet/chat')).toMatchObject({
    chat: null,
    recentScriptIds: { length: 4 },
  });
});

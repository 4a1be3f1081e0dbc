import { expect, test } from 'vitest';
import { seedDemo } from '../dev/demo/seed.js';
import { server, setTime, setUpServer } from './support/server.js';
import { signIn } from './support/users.js';

setUpServer();

async function readDemoState(timeZone: string) {
  const remy = await signIn('remy@example.com', timeZone);
  const mina = await signIn('mina@example.com', timeZone);
  return {
    remy: { home: await remy.get('/home'), misses: (await remy.get('/me/misses')).misses },
    mina: {
      pro: mina.user.pro,
      referrals: await mina.get('/me/referrals'),
      openTreats: (await mina.get('/me/treats?status=open')).items,
      doneTreats: (await mina.get('/me/treats?status=done')).items,
      home: await mina.get('/home'),
      chatState: await mina.get('/me/pet/chat'),
    },
  };
}

test.each([
  ['just after midnight', 'Asia/Seoul', '2027-01-14T00:00:30+09:00', 12],
  ['in the wake window, after a clock change', 'America/New_York', '2027-03-16T06:52:00-04:00', 12],
  ['late in the evening', 'America/Los_Angeles', '2027-11-09T23:55:00-08:00', 13],
])(
  'seeded %s, the demo has its scripted state',
  async (_description, timeZone, now, streakCount) => {
    setTime(now);
    await seedDemo(server.dependencies, timeZone);
    expect(await readDemoState(timeZone)).toMatchObject({
      remy: {
        home: { dayOffRequests: [{ canVote: true }] },
        misses: [{ messages: { length: 2 } }],
      },
      mina: {
        pro: { source: 'subscription' },
        referrals: { checkedInCount: 2, rewardedAt: null },
        openTreats: expect.arrayContaining([expect.objectContaining({ direction: 'owed' })]),
        doneTreats: { length: 1 },
        home: {
          streak: { count: streakCount },
          pacts: { length: 8 },
          joinRequests: [{ person: { displayName: 'Sora' } }],
          challenges: [{ canVote: true, checkIn: { photoId: expect.any(String) } }],
          dayOffRequests: [],
          hasUnseenMiss: false,
          pet: { seals: { length: 9 }, adventure: null, unseenPostcardAt: null },
        },
        chatState: { chat: null, recentScriptIds: { length: 4 } },
      },
    });
  },
);

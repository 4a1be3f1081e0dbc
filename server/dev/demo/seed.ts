import type { Dependencies } from '../../src/dependencies.js';
import { addDays, getInstant, getLocalDate } from '../../src/domain/dates.js';
import { settleDueRounds } from '../../src/modules/rounds/lifecycle.js';
import { createManualClock } from '../clock.js';
import { createAccount, DEMO_ACCOUNTS, listDemoAccounts } from './accounts.js';
import { catchUp } from './catch-up.js';
import type { Demo, Story } from './demo.js';
import { addEarlyBirds } from './stories/early-birds.js';
import { addGymBuddies } from './stories/gym-buddies.js';
import { addInvitations } from './stories/invitations.js';
import { addLargePact } from './stories/large-pact.js';
import { addLighterTogether } from './stories/lighter-together.js';
import { addMochi, trimAlbum } from './stories/mochi.js';
import { addMorningPages } from './stories/morning-pages.js';
import { addNoSugarClub } from './stories/no-sugar-club.js';
import { addRecentRecap } from './stories/recent-recap.js';
import { addRecruitingPact } from './stories/recruiting-pact.js';
import { addStudyHall } from './stories/study-hall.js';
import { addTwentyPages } from './stories/twenty-pages.js';
import { createTimeline } from './timeline.js';

const STORIES: Story[] = [
  addInvitations,
  addMochi,
  addEarlyBirds,
  addGymBuddies,
  addNoSugarClub,
  addTwentyPages,
  addLighterTogether,
  addStudyHall,
  addRecentRecap,
  addRecruitingPact,
  addMorningPages,
  addLargePact,
];

const SIGN_UP_DAY = -41;
const PRO_EXPIRY_DAY = 324;

/** Replays the stories through the real services, on a clock of its own, up to the present. */
export async function seedDemo(liveDependencies: Dependencies, timeZone: string): Promise<void> {
  const existingAccounts = await listDemoAccounts(liveDependencies.pool);
  if (existingAccounts.length === Object.keys(DEMO_ACCOUNTS).length) return;

  const now = liveDependencies.clock.now();
  const getDate: Demo['getDate'] = (dayOffset) => addDays(getLocalDate(now, timeZone), dayOffset);
  const getDayInstant: Demo['getInstant'] = (dayOffset, time) =>
    getInstant(getDate(dayOffset), time, timeZone);
  const clock = createManualClock(getDayInstant(SIGN_UP_DAY, '09:00'));
  const dependencies = { ...liveDependencies, clock };

  const userEntries = await Promise.all(
    Object.entries(DEMO_ACCOUNTS).map(async ([name, account]) => {
      const proUntil = account.hasPro ? getDayInstant(PRO_EXPIRY_DAY, '09:00') : undefined;
      return [name, await createAccount(dependencies, { ...account, proUntil }, timeZone)];
    }),
  );
  const users = Object.fromEntries(userEntries) as Demo['users'];
  const { schedule, runUntil } = createTimeline(clock);
  const demo = { dependencies, users, timeZone, now, getDate, getInstant: getDayInstant, schedule };
  for (const addStory of STORIES) await addStory(demo);
  await runUntil(now);
  await settleDueRounds(liveDependencies);
  await trimAlbum(demo);
  await catchUp({ ...demo, dependencies: liveDependencies });
}

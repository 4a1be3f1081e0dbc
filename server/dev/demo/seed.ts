import type { Dependencies } from '../../src/dependencies.js';
import { addDays, getInstant, getLocalDate } from '../../src/domain/dates.js';
import { settleDueRounds } from '../../src/modules/rounds/lifecycle.js';
import { createManualClock } from '../clock.js';
import { createAccount, DEMO_ACCOUNTS, listDemoAccounts } from './accounts.js';
import type { Demo, DemoSetting, Story } from './demo.js';
import { markHistorySeen } from './seen-history.js';
import { addEarlyBirds } from './stories/early-birds.js';
import { addGymBuddies } from './stories/gym-buddies.js';
import { addInvitations } from './stories/invitations.js';
import { addLargePact } from './stories/large-pact.js';
import { addLighterTogether } from './stories/lighter-together.js';
import { addMochi, trimAlbum } from './stories/mochi.js';
import { addMorningPages } from './stories/morning-pages.js';
import { addNoSugarClub } from './stories/no-sugar-club.js';
import { addPetChats } from './stories/pet-chats.js';
import { addRecentRecap } from './stories/recent-recap.js';
import { addRecruitingPact } from './stories/recruiting-pact.js';
import { addStudyHall } from './stories/study-hall.js';
import { addTwentyPages } from './stories/twenty-pages.js';
import { createTimeline } from './timeline.js';

const STORIES: Story[] = [
  addEarlyBirds,
  addGymBuddies,
  addNoSugarClub,
  addTwentyPages,
  addLighterTogether,
  addStudyHall,
  addRecentRecap,
  addRecruitingPact,
  addMorningPages,
  addPetChats,
];

/** These share no pact with STORIES, so they are replayed at the same time, on a second clock. */
const INDEPENDENT_STORIES: Story[] = [addMochi, addLargePact];

const SIGN_UP_DAY = -41;
const PRO_EXPIRY_DAY = 324;

/** Replays `stories` through the real services, on a clock of their own, up to the present. */
async function replayStories(setting: DemoSetting, stories: Story[]): Promise<void> {
  const clock = createManualClock(setting.dependencies.clock.now());
  const { schedule, runUntil } = createTimeline(clock);
  const demo = { ...setting, dependencies: { ...setting.dependencies, clock }, schedule };
  for (const addStory of stories) await addStory(demo);
  await runUntil(setting.now);
}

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
  const demo = { dependencies, users, timeZone, now, getDate, getInstant: getDayInstant };
  await addInvitations(demo);
  await Promise.all([STORIES, INDEPENDENT_STORIES].map((stories) => replayStories(demo, stories)));
  await settleDueRounds(liveDependencies);
  await trimAlbum(demo);
  await markHistorySeen({ ...demo, dependencies: liveDependencies });
}

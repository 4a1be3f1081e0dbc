import { randomUUID } from 'node:crypto';
import { addMilliseconds, getInstant, HOUR_MS, MINUTE_MS } from '../../src/domain/dates.js';
import type { LocalTime } from '../../src/domain/dates.js';
import type { CheckInRequest } from '../../src/modules/check-ins/schemas.js';
import { createCheckIn } from '../../src/modules/check-ins/service.js';
import { createCheer } from '../../src/modules/cheers/service.js';
import { getPact } from '../../src/modules/pacts/views.js';
import type { Caller } from '../../src/modules/users/caller.js';
import { getSeededFraction, pickSeeded, type Demo } from './demo.js';
import { uploadPhoto, type Scene } from './photos.js';

const CHEER_SEALS = ['👏', '🧡', '🎉', '🙌'];
const MISSED_DAY_MESSAGES = [
  'One day doesn’t undo all the others. See you tomorrow?',
  'I nearly missed it too. Fresh start today!',
  'Hope you’re okay! We saved your spot.',
  'You’ve come so far already. Back at it together?',
];
const CHEERS_PER_CHECK_IN = 0.6;

export interface CheckInScript {
  /** The earliest and latest local time of a check-in. */
  between: [LocalTime, LocalTime];
  seals: string[];
  cheers: string[];
  /** The type-specific fields of a member's check-in on the due date at `dueIndex`. */
  getInput?: (member: Caller, dueIndex: number) => Partial<CheckInRequest>;
  /** The member's check-ins from `fromDay`, relative to today, have a photo. */
  photos?: { member: Caller; scene: Scene; fromDay: number };
}

/** By display name, the indexes of the due dates on which a member does not check in. */
export type Skips = Record<string, number[]>;

interface MemberDay {
  roundId: string;
  member: Caller;
  friends: Caller[];
  day: { date: string; timeZone: string; opensAt: Date; closesAt: Date };
  dueIndex: number;
  seed: string;
}

function interpolateInstant(start: Date, end: Date, fraction: number): Date {
  return addMilliseconds(start, Math.floor((end.getTime() - start.getTime()) * fraction));
}

/** In a window that is still open, friends have checked in and the main account has not. */
function getCheckInTime(demo: Demo, script: CheckInScript, entry: MemberDay): Date | null {
  const { day, member, seed } = entry;
  const isStillOpen = day.closesAt >= demo.now;
  if (isStillOpen && (member === demo.users.mina || day.opensAt > demo.now)) return null;
  const fraction = getSeededFraction(seed);
  const [earliest, latest] = script.between;
  const usualTime = interpolateInstant(
    getInstant(day.date, earliest, day.timeZone),
    getInstant(day.date, latest, day.timeZone),
    fraction,
  );
  return usualTime <= demo.now
    ? usualTime
    : interpolateInstant(day.opensAt, demo.now, 0.7 + fraction / 4);
}

function scheduleCheer(demo: Demo, entry: MemberDay, from: Caller, text: string, at: Date): void {
  const { roundId, member, day, seed } = entry;
  const seal = pickSeeded(CHEER_SEALS, `${seed} ${from.email}`);
  const cheer = { id: randomUUID(), roundId, targetUserId: member.id, date: day.date, seal, text };
  demo.schedule(at, () => createCheer(demo.dependencies, from, cheer));
}

function scheduleKeptDay(demo: Demo, script: CheckInScript, entry: MemberDay): void {
  const { roundId, member, friends, day, dueIndex, seed } = entry;
  const checkedInAt = getCheckInTime(demo, script, entry);
  if (!checkedInAt) return;
  const seal = pickSeeded(script.seals, `${seed} seal`);
  const input = script.getInput?.(member, dueIndex);
  const request = { id: randomUUID(), roundId, date: day.date, seal, checkedInAt, ...input };
  const { photos } = script;
  const hasPhoto = photos?.member === member && day.date >= demo.getDate(photos.fromDay);
  demo.schedule(checkedInAt, async () => {
    const photoId = hasPhoto ? await uploadPhoto(demo, member, photos.scene) : undefined;
    await createCheckIn(demo.dependencies, member, { ...request, photoId });
    // A request would read this again with its session.
    member.hasCheckedIn = true;
  });

  friends.forEach((friend, index) => {
    const cheerSeed = `${seed} cheer ${index}`;
    if (getSeededFraction(cheerSeed) > CHEERS_PER_CHECK_IN / friends.length) return;
    const text = pickSeeded(['', '', '', ...script.cheers], `${cheerSeed} text`);
    scheduleCheer(demo, entry, friend, text, addMilliseconds(checkedInAt, (index + 2) * MINUTE_MS));
  });
}

function scheduleMissedDay(demo: Demo, entry: MemberDay): void {
  entry.friends.slice(0, 2).forEach((friend, index) => {
    const text = MISSED_DAY_MESSAGES[(entry.dueIndex + index) % MISSED_DAY_MESSAGES.length] ?? '';
    const { closesAt } = entry.day;
    const usualTime = addMilliseconds(closesAt, (index + 1) * HOUR_MS);
    // A miss has its messages even if its deadline has only just passed.
    const sentAt = closesAt < demo.now && demo.now < usualTime ? demo.now : usualTime;
    scheduleCheer(demo, entry, friend, text, sentAt);
  });
}

/** Schedules every member's check-ins, and their friends' cheers, for the round that has just started. */
export async function scheduleCheckIns(
  demo: Demo,
  pact: { id: string; members: Caller[] },
  script: CheckInScript,
  skips: Skips,
): Promise<void> {
  for (const member of pact.members) {
    const { round, terms } = await getPact(demo.dependencies, member, pact.id);
    if (!round) throw new Error(`Pact ${terms.title} has no round`);
    const { displayName } = member.person;
    const friends = pact.members.filter((other) => other !== member);
    const dueDays = round.days.filter((day) => day.offReason === null);
    dueDays.forEach(({ date, timeZone, opensAt, closesAt }, dueIndex) => {
      const day = { date, timeZone, opensAt: new Date(opensAt), closesAt: new Date(closesAt) };
      const seed = `${terms.title} ${round.index} ${displayName} ${dueIndex}`;
      const entry = { roundId: round.id, member, friends, day, dueIndex, seed };
      if (!skips[displayName]?.includes(dueIndex)) scheduleKeptDay(demo, script, entry);
      // In a pact that is scored by the week, a skipped date is a rest day.
      else if (round.weeks.length === 0) scheduleMissedDay(demo, entry);
    });
  }
}

import { LIMITS } from '@/shared/api/limits.gen';
import type { Schemas } from '@/shared/api/types';

import { SCRIPT_IDS_BY_TOPIC, type ScriptId, type Topic } from './scripts';

type ChatState = Pick<
  Schemas['PetChatState'],
  'personality' | 'streakCount' | 'events' | 'recentScriptIds'
>;

/** No script occurs twice within this many chats. */
const NO_REPEAT_CHAT_COUNT = 14;

/** An event is listed on `chatEventDays` dates, and must be talked about on only one of them. */
const TOPIC_COOLDOWN_CHAT_COUNT = LIMITS.chatEventDays - 1;

const TOPICS_BY_PRIORITY = [
  'miss',
  'streak',
  'recap',
  'cheer',
  'new_pact',
  'mood',
  'kept_day',
] as const;
const SMALL_TALK_TOPICS = ['energetic', 'gentle', 'curious', 'disciplined'] as const;
const EARLY_MILESTONES = [3, 7, 14, 21, 30];
const MILESTONE_INTERVAL = 50;

function isMilestone(streakCount: number): boolean {
  if (streakCount < MILESTONE_INTERVAL) return EARLY_MILESTONES.includes(streakCount);
  return streakCount % MILESTONE_INTERVAL === 0;
}

function isTopicDue(topic: Topic, { events, streakCount, recentScriptIds }: ChatState): boolean {
  const latestIds = recentScriptIds.slice(0, TOPIC_COOLDOWN_CHAT_COUNT);
  if (SCRIPT_IDS_BY_TOPIC[topic].some((id) => latestIds.includes(id))) return false;
  if (topic === 'streak') return isMilestone(streakCount);
  return topic === 'mood' || events.some(({ type }) => type === topic);
}

/** The least recently used script of `topics` that is not a repeat. A tie keeps their order. */
function findFreshScript(topics: readonly Topic[], recentIds: string[]): ScriptId | undefined {
  const getAge = (id: ScriptId): number =>
    recentIds.includes(id) ? recentIds.indexOf(id) + 1 : Number.MAX_SAFE_INTEGER;
  return topics
    .flatMap((topic) => SCRIPT_IDS_BY_TOPIC[topic])
    .filter((id) => getAge(id) >= NO_REPEAT_CHAT_COUNT)
    .sort((first, second) => getAge(second) - getAge(first))
    .at(0);
}

/** Picks today's script: the most important due topic, or else small talk. */
export function chooseScript(state: ChatState): Schemas['StartPetChatRequest'] {
  const { personality, streakCount, events, recentScriptIds } = state;
  const dueTopics: Topic[] = TOPICS_BY_PRIORITY.filter((topic) => isTopicDue(topic, state));
  if (recentScriptIds.length === 0) dueTopics.unshift('first_chat');

  for (const topic of dueTopics) {
    const scriptId = findFreshScript([topic], recentScriptIds);
    if (!scriptId) continue;
    if (topic === 'streak') return { scriptId, count: streakCount };
    const event = events.find(({ type }) => type === topic);
    return { scriptId, pactId: event?.pact.id, friendId: event?.friend?.id };
  }

  const scriptId = findFreshScript([personality, ...SMALL_TALK_TOPICS], recentScriptIds);
  if (!scriptId) throw new Error(`Small talk needs at least ${NO_REPEAT_CHAT_COUNT} scripts.`);
  return { scriptId };
}

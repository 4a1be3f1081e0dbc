import type { Href } from 'expo-router';

import type { Person, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate, formatTime } from '@/shared/time/format';
import type { Tone } from '@/shared/theme/tones';
import type { IconName } from '@/shared/ui/Icon';

type InboxItem = Schemas['InboxItem'];
type Kind = InboxItem['type'];
type ItemOf<K extends Kind> = Extract<InboxItem, { type: K }>;

export type InboxDescription = {
  title: string;
  body: string;
  /** The route of the item's subject. */
  href: Extract<Href, string>;
  icon: IconName;
  tone: Tone;
  /** Set when the item is a friend's own action. */
  sender?: Person;
};

/** The subject of an item about a pact that the user cannot open. */
export const PACT_LIST_HREF = '/pacts';

function getRecapHref({ pact, roundId }: Pick<ItemOf<'recap_ready'>, 'pact' | 'roundId'>) {
  return `/pact/${pact.id}/recap/${roundId}` as const;
}

function formatMessage({ seal, text }: { seal: string; text: string }): string {
  return `${seal} ${text}`.trim();
}

const DESCRIBERS: { [K in Kind]: (item: ItemOf<K>) => InboxDescription } = {
  join_requested: ({ pact, person }) => ({
    ...t('inbox.kinds.joinRequested', { returnObjects: true, name: person.displayName }),
    href: `/pact/${pact.id}/requests`,
    icon: 'person-add',
    tone: 'brand',
    sender: person,
  }),
  join_approved: ({ pact }) => ({
    ...t('inbox.kinds.joinApproved', { returnObjects: true }),
    href: `/pact/${pact.id}`,
    icon: 'checkmark-circle',
    tone: 'success',
  }),
  join_denied: () => ({
    ...t('inbox.kinds.joinDenied', { returnObjects: true }),
    href: PACT_LIST_HREF,
    icon: 'mail-open',
    tone: 'neutral',
  }),
  round_started: ({ pact, roundIndex, roundDays, startDate }) => ({
    title: t('inbox.kinds.roundStarted.title', { index: roundIndex }),
    body: t('inbox.kinds.roundStarted.body', { days: roundDays, date: formatDate(startDate) }),
    href: `/pact/${pact.id}`,
    icon: 'flag',
    tone: 'brand',
  }),
  cheer: (item) => ({
    title: t(`inbox.kinds.cheer.${item.checkInId ? 'title' : 'missedDayTitle'}`, {
      name: item.person.displayName,
    }),
    body: formatMessage(item),
    href: `/pact/${item.pact.id}`,
    icon: 'heart',
    tone: 'brand',
    sender: item.person,
  }),
  help_requested: ({ person, helpRequestId }) => ({
    ...t('inbox.kinds.helpRequested', { returnObjects: true, name: person.displayName }),
    href: `/help/${helpRequestId}`,
    icon: 'hand-left',
    tone: 'teal',
    sender: person,
  }),
  help_replied: (item) => ({
    title: t('inbox.kinds.helpReplied.title', { name: item.person.displayName }),
    body: formatMessage(item),
    href: `/help/${item.helpRequestId}`,
    icon: 'chatbubble',
    tone: 'teal',
    sender: item.person,
  }),
  vote_opened: ({ person, challengeId }) => ({
    ...t('inbox.kinds.voteOpened', { returnObjects: true, name: person.displayName }),
    href: `/vote/${challengeId}`,
    icon: 'checkbox',
    tone: 'violet',
  }),
  vote_resolved: ({ person, challengeId, outcome }) => ({
    title: t('inbox.kinds.voteResolved.title'),
    body: t(`inbox.kinds.voteResolved.${outcome}`, { name: person.displayName }),
    href: `/vote/${challengeId}`,
    icon: 'checkmark-done',
    tone: 'violet',
  }),
  day_off_requested: ({ person, dayOffRequestId }) => ({
    ...t('inbox.kinds.dayOffRequested', { returnObjects: true, name: person.displayName }),
    href: `/day-off/${dayOffRequestId}`,
    icon: 'bed',
    tone: 'violet',
    sender: person,
  }),
  day_off_resolved: ({ person, dayOffRequestId, isApproved }) => ({
    title: t('inbox.kinds.dayOffResolved.title'),
    body: t(`inbox.kinds.dayOffResolved.${isApproved ? 'approved' : 'declined'}`, {
      name: person.displayName,
    }),
    href: `/day-off/${dayOffRequestId}`,
    icon: 'checkmark-done',
    tone: 'violet',
  }),
  nudge: ({ pact, person }) => ({
    ...t('inbox.kinds.nudge', { returnObjects: true, name: person.displayName }),
    href: `/pact/${pact.id}`,
    icon: 'notifications',
    tone: 'brand',
    sender: person,
  }),
  recap_ready: (item) => ({
    ...t('inbox.kinds.recapReady', { returnObjects: true, index: item.roundIndex }),
    href: getRecapHref(item),
    icon: 'trophy',
    tone: 'warning',
  }),
  recap_revised: (item) => ({
    ...t('inbox.kinds.recapRevised', { returnObjects: true, index: item.roundIndex }),
    href: getRecapHref(item),
    icon: 'sync',
    tone: 'warning',
  }),
  meal_proposed: (item) => ({
    ...t('inbox.kinds.mealProposed', { returnObjects: true }),
    href: getRecapHref(item),
    icon: 'calendar',
    tone: 'info',
  }),
  meal_confirmed: (item) => ({
    title: t('inbox.kinds.mealConfirmed.title'),
    body: t('inbox.kinds.mealConfirmed.body', {
      date: formatDate(item.mealTime),
      time: formatTime(item.mealTime),
    }),
    href: getRecapHref(item),
    icon: 'restaurant',
    tone: 'info',
  }),
  ownership_received: ({ pact }) => ({
    ...t('inbox.kinds.ownershipReceived', { returnObjects: true }),
    href: `/pact/${pact.id}`,
    icon: 'key',
    tone: 'warning',
  }),
  member_removed: () => ({
    ...t('inbox.kinds.memberRemoved', { returnObjects: true }),
    href: PACT_LIST_HREF,
    icon: 'exit',
    tone: 'neutral',
  }),
  pact_ended: ({ pact }) => ({
    ...t('inbox.kinds.pactEnded', { returnObjects: true }),
    href: `/pact/${pact.id}`,
    icon: 'archive',
    tone: 'neutral',
  }),
  referral_joined: ({ person }) => ({
    ...t('inbox.kinds.referralJoined', { returnObjects: true, name: person.displayName }),
    href: '/me/invite-friends',
    icon: 'mail',
    tone: 'brand',
    sender: person,
  }),
  referral_rewarded: ({ proUntil }) => ({
    ...t('inbox.kinds.referralRewarded', { returnObjects: true, date: formatDate(proUntil) }),
    href: '/me/invite-friends',
    icon: 'gift',
    tone: 'warning',
  }),
};

/** The words, route and symbol of an item. The words omit the pact, which is `item.pact.title`. */
export function describeInboxItem<K extends Kind>(item: ItemOf<K> & { type: K }): InboxDescription {
  return DESCRIBERS[item.type as K](item);
}

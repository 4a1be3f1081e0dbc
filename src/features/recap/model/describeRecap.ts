import type { Person, Round, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatShortList } from '@/shared/text/formatShortList';

type Recap = Schemas['Recap'];
type Standing = Schemas['Standing'];

const MAX_PET_COUNT = 3;

export function isProvisional({ state }: Round): boolean {
  return state === 'active' || state === 'voting';
}

/** Whom the recap is about, the viewer first: the treaters, or without stakes the winners. */
function getFeaturedStandings(recap: Recap, viewerId: string | null): Standing[] {
  const featuresTreaters = recap.outcome === 'treaters' && recap.pact.terms.stakes !== null;
  return recap.standings
    .filter(({ isTreater, rank }) => (featuresTreaters ? isTreater : rank === 1))
    .sort(
      (first, second) =>
        Number(second.person?.id === viewerId) - Number(first.person?.id === viewerId),
    );
}

/** The people whose pets are drawn above the headline. */
export function getFeaturedPeople(recap: Recap, viewerId: string | null): Person[] {
  return getFeaturedStandings(recap, viewerId)
    .flatMap(({ person }) => person ?? [])
    .slice(0, MAX_PET_COUNT);
}

function formatNames(standings: readonly Standing[], viewerId: string | null): string {
  const names = standings.map(({ person }) => {
    if (!person) return t('recap.formerMember');
    return person.id === viewerId ? t('recap.you') : person.displayName;
  });
  return formatShortList(names);
}

/** The headline never includes the forfeit, which is free text and fits no fixed sentence. */
export function getRecapHeadline(recap: Recap, viewerId: string | null): string {
  const featuredStandings = getFeaturedStandings(recap, viewerId);
  // The only member with anything due ranks first even with misses, and has beaten nobody.
  const hasNoWinner =
    !recap.pact.terms.stakes && featuredStandings.some(({ isTreater }) => isTreater);
  if (recap.dueCount === 0 || hasNoWinner) return t('recap.noResult');
  const names = formatNames(featuredStandings, viewerId);
  return t(`recap.${recap.pact.terms.stakes ? 'stakes' : 'noStakes'}.${recap.outcome}`, { names });
}

export function getRecapSummary({ pact, keptCount, dueCount }: Recap): string {
  if (dueCount === 0) return t('recap.nothingDue');
  if (keptCount === 0) return t('recap.nothingKept');
  const unit = t(`pactTypes.${pact.terms.habit.type}.dayUnit`, { count: dueCount });
  return t('recap.together', { keptCount, dueCount, unit });
}

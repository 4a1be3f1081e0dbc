import type { Dependencies } from '../../dependencies.js';
import { addDays, type LocalDate } from '../../domain/dates.js';
import { describeMisses, getRecentMissStartDate } from '../../domain/misses.js';
import { DAYS_PER_WEEK } from '../../domain/scoring.js';
import type { Miss } from '../misses/schemas.js';
import { addMessages } from '../misses/service.js';
import type { RoundRecord } from '../rounds/queries.js';
import { scoreParticipants, type ScoredParticipant } from '../rounds/scores.js';
import type { GridScope } from './grid.js';
import type { Pact } from './schemas.js';

interface MissScope extends GridScope<ScoredParticipant> {
  viewerId: string;
  today: LocalDate;
  pact: Pact;
  earlierRounds: RoundRecord[];
}

/** The misses of the visible, present members, newest first. The latest round is already scored. */
export async function listRecentMisses(
  dependencies: Dependencies,
  { viewerId, today, pact, round, participants, earlierRounds, hiddenUserIds }: MissScope,
): Promise<Miss[]> {
  const { pool, clock } = dependencies;
  const since = getRecentMissStartDate(today);
  const scoredRounds = [{ roundId: round.id, participants }];
  for (const earlierRound of earlierRounds.filter(({ endDate }) => endDate >= since)) {
    // A workout week that ends on `since` began up to a week earlier.
    const fromDate = addDays(since, -DAYS_PER_WEEK);
    const scored = await scoreParticipants(pool, earlierRound, clock.now(), fromDate);
    scoredRounds.push({ roundId: earlierRound.id, participants: scored });
  }

  const shownIds = pact.members.map(({ id }) => id).filter((id) => !hiddenUserIds.includes(id));
  const { title, habit, stakes } = pact.terms;
  const summary = { id: pact.id, title, habit, hasMoney: stakes !== null };
  const misses = scoredRounds.flatMap(({ roundId, participants: scored }) =>
    scored.flatMap(({ participantId, person, scorecard }) => {
      if (!person || !shownIds.includes(person.id)) return [];
      const missedDates = scorecard.missedDates.filter((date) => date >= since);
      const datedMisses = describeMisses({ ...scorecard, missedDates });
      return datedMisses.map((miss) => ({
        participantId,
        pact: summary,
        person,
        roundId,
        ...miss,
      }));
    }),
  );
  return addMessages(dependencies, viewerId, misses);
}

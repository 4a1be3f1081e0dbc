import escapeHtml from 'escape-html';
import type { Habit } from '../../domain/habits/registry.js';
import { renderCard } from '../../http/page-layout.js';
import type { Page } from '../../http/route.js';
import { hasPactEnded } from '../pacts/access.js';
import type { PactRecord } from '../pacts/queries.js';

/** A punctuality pact's place is left out, because anyone with the link can read the page. */
function describeHabit(habit: Habit): string {
  switch (habit.type) {
    case 'wake':
      return `Up by ${habit.time}`;
    case 'ontime':
      return 'Arriving on time';
    case 'workout':
      return habit.weeklyTarget === 1
        ? '1 workout a week'
        : `${habit.weeklyTarget} workouts a week`;
    case 'quit':
      return 'Giving something up';
    case 'weight':
      return 'Regular weigh-ins';
    case 'custom':
      return 'Keeping a habit';
  }
}

function renderFacts({ terms, memberCount }: PactRecord): string {
  const facts = {
    Goal: describeHabit(terms.habit),
    Round: terms.roundDays === 1 ? '1 day' : `${terms.roundDays} days`,
    Friends: `${memberCount} of ${terms.maxMembers}`,
    ...(terms.stakes ? { Forfeit: terms.stakes.text } : { 'Playing for': 'Bragging rights' }),
  };
  const rows = Object.entries(facts).map(
    ([label, value]) => `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<dl>${rows.join('')}</dl>`;
}

export function renderAppLink(route: 'join' | 'invite', code: string): string {
  return `<a class="button" href="pawpact://${route}/${code}">Open in Pawpact</a>
    <p class="hint">New here? Get the Pawpact app, then enter this code.</p>
    <p class="code">${code}</p>`;
}

export function renderInactiveInvitePage(): Page {
  const html = renderCard({
    title: 'This invite isn’t active',
    description: 'It may have been replaced or mistyped. Ask your friend for a fresh link.',
  });
  return { status: 404, html };
}

export function renderInvitePage(pact: PactRecord | null): Page {
  if (!pact || hasPactEnded(pact)) return renderInactiveInvitePage();
  const html = renderCard({
    title: pact.terms.title,
    description: `${pact.owner.displayName} invited you to keep this habit together.`,
    species: pact.owner.species,
    content: renderFacts(pact) + renderAppLink('join', pact.inviteCode),
  });
  return { status: 200, html };
}

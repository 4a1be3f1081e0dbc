import escapeHtml from 'escape-html';
import { renderCard } from '../../http/page-layout.js';
import type { Page } from '../../http/route.js';
import { hasPactEnded } from '../pacts/access.js';
import type { PactRecord } from '../pacts/queries.js';

function renderFact(label: string, value: string): string {
  return `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`;
}

export function renderAppLink(route: 'join' | 'invite', code: string): string {
  return `<a class="button" href="pawpact://${route}/${code}">Open in Pawpact</a>
    <p>New here? Get the Pawpact app, then enter this code.</p>
    <p class="code">${code}</p>`;
}

export function renderInactiveInvitePage(): Page {
  const description = 'It may have been replaced or mistyped. Ask your friend for a fresh link.';
  return { status: 404, html: renderCard('This invite isn’t active', description, '') };
}

export function renderInvitePage(pact: PactRecord | null): Page {
  if (!pact || hasPactEnded(pact)) return renderInactiveInvitePage();

  const { terms, inviteCode } = pact;
  const content = `
<dl>
${renderFact('Round', terms.roundDays === 1 ? '1 day' : `${terms.roundDays} days`)}
${renderFact('Friends', `${pact.memberCount} of ${terms.maxMembers}`)}
${terms.stakes ? renderFact('Forfeit', terms.stakes.text) : renderFact('Playing for', 'Bragging rights')}
</dl>
${renderAppLink('join', inviteCode)}`;
  const description = `${pact.owner.displayName} invited you to keep this habit together.`;
  return { status: 200, html: renderCard(terms.title, description, content) };
}

import { renderCard } from '../../http/page-layout.js';
import type { Page } from '../../http/route.js';
import { renderAppLink, renderInactiveInvitePage } from '../invites/page.js';
import type { CodeOwner } from './queries.js';

export function renderReferralPage(owner: CodeOwner | null): Page {
  if (!owner) return renderInactiveInvitePage();
  const html = renderCard({
    title: `${owner.inviter.displayName} invited you to Pawpact`,
    description: 'Hatch a pet and keep habits together. You both get a friendship postcard.',
    species: owner.inviter.species,
    content: renderAppLink('invite', owner.code),
  });
  return { status: 200, html };
}

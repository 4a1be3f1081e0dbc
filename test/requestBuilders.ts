import {
  buildFriend,
  buildPactSummary,
  buildPerson,
  buildTerms,
  NOW,
  type Builder,
} from './builders';

export const buildJoinRequest: Builder<'JoinRequest'> = (overrides) => ({
  pactId: 'pact-1',
  pactTitle: buildTerms().title,
  person: buildPerson({ id: 'user-3', displayName: 'Ava' }),
  requestedAt: NOW,
  ...overrides,
});

export const buildHelpRequest: Builder<'HelpRequest'> = (overrides) => ({
  id: 'help-1',
  pact: buildPactSummary({ title: 'No Sugar Club', habit: { type: 'quit' } }),
  person: buildPerson(),
  createdAt: NOW,
  replies: [],
  ...overrides,
});

export const buildHelpReply: Builder<'HelpReply'> = (overrides) => ({
  id: 'help-reply-1',
  helpRequestId: 'help-1',
  pactId: 'pact-1',
  from: buildFriend(),
  seal: '💪',
  text: 'You’ve got this',
  createdAt: NOW,
  ...overrides,
});

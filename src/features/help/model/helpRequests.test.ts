import { buildFriend, buildPerson, NOW } from '@test/builders';
import { buildHelpReply, buildHelpRequest } from '@test/requestBuilders';

import { addReply, selectWaitingRequests } from './helpRequests';

const now = new Date(NOW);
const request = buildHelpRequest({ person: buildFriend() });
const answeredRequest = addReply(request, buildHelpReply({ from: buildPerson() }));

test('adds a reply once', () => {
  const reply = buildHelpReply();
  expect(addReply(addReply(request, reply), reply).replies).toEqual([reply]);
});

test('ignores a reply to another request', () => {
  expect(addReply(request, buildHelpReply({ helpRequestId: 'help-2' })).replies).toEqual([]);
});

test('waits on a friend’s latest request only', () => {
  const requests = [request, { ...request, id: 'help-0' }];
  expect(selectWaitingRequests(requests, 'user-1', now)).toEqual([request]);
});

test.each([
  ['the viewer’s own request', [buildHelpRequest()]],
  ['an answered request', [answeredRequest]],
  ['a request before an answered one', [answeredRequest, { ...request, id: 'help-0' }]],
  ['an old request', [{ ...request, createdAt: '2027-01-19T06:00:00.000Z' }]],
])('does not wait on %s', (_name, requests) => {
  expect(selectWaitingRequests(requests, 'user-1', now)).toEqual([]);
});

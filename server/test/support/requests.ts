import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getUtcDate } from '../../src/domain/dates.js';
import { getTime } from './server.js';
import type { TestUser } from './users.js';

interface Entity {
  id: string;
}

export function buildChallenge(checkIn: Entity, reason = 'That was yesterday') {
  return { id: randomUUID(), checkInId: checkIn.id, reason };
}

export function sendChallenge(user: TestUser, checkIn: Entity) {
  return user.send('post', '/challenges', buildChallenge(checkIn));
}

export function openChallenge(user: TestUser, checkIn: Entity, reason?: string) {
  return user.post('/challenges', buildChallenge(checkIn, reason));
}

export function sendVote(user: TestUser, challenge: Entity, choice: 'yes' | 'no') {
  return user.send('post', `/challenges/${challenge.id}/vote`, { choice });
}

/** In a pact of two members, where the vote of `voter` decides the challenge. */
export async function rejectCheckIn(voter: TestUser, checkIn: Entity) {
  await sendVote(voter, await openChallenge(voter, checkIn), 'no').expect(200);
}

export function buildDayOffRequest(round: Entity, dates: string[], reason = 'I have the flu') {
  return { id: randomUUID(), roundId: round.id, dates, reason };
}

export function sendDayOffRequest(user: TestUser, round: Entity, dates: string[]) {
  return user.send('post', '/day-off-requests', buildDayOffRequest(round, dates));
}

export function requestDayOff(user: TestUser, round: Entity, dates: string[], reason?: string) {
  return user.post('/day-off-requests', buildDayOffRequest(round, dates, reason));
}

export function sendDayOffVote(user: TestUser, request: Entity, choice: 'yes' | 'no') {
  return user.send('post', `/day-off-requests/${request.id}/vote`, { choice });
}

export function sendUndo(user: TestUser, checkIn: Entity, undoneAt?: string) {
  return user.send('delete', `/checkins/${checkIn.id}`).query({ undoneAt });
}

export function buildNudge(target: Entity, round: Entity, date = getUtcDate(getTime())) {
  return { roundId: round.id, targetUserId: target.id, date };
}

export function sendNudge(user: TestUser, target: Entity, round: Entity, date?: string) {
  return user.send('post', '/nudges', buildNudge(target, round, date));
}

export function sendHelpRequest(user: TestUser, pact: Entity, id: string = randomUUID()) {
  return user.send('post', `/pacts/${pact.id}/help-requests`, { id });
}

export async function askForHelp(user: TestUser, pact: Entity) {
  return (await sendHelpRequest(user, pact).expect(200)).body;
}

export function buildReply(text = '') {
  return { id: randomUUID(), seal: '💪', text };
}

export function replyToHelp(user: TestUser, helpRequest: Entity, text?: string) {
  return user.post(`/help-requests/${helpRequest.id}/replies`, buildReply(text));
}

export function buildReport(subjectType: string, subject: Entity, details = 'Please look') {
  return { id: randomUUID(), subjectType, subjectId: subject.id, reason: 'harassment', details };
}

export function buildSlot(startsAt = '2027-02-01T19:00:00.000Z') {
  return { id: randomUUID(), startsAt };
}

/** Returns the slot. */
export async function proposeSlot(owner: TestUser, round: Entity) {
  const slot = buildSlot();
  await owner.post(`/rounds/${round.id}/meal-slots`, slot);
  return slot;
}

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export function sendPhoto(user: TestUser, photoId: string, file: Buffer) {
  return user.send('put', `/photos/${photoId}`).attach('photo', file, 'photo.jpg');
}

/** Returns the photo's id. */
export async function uploadPhoto(user: TestUser, file?: Buffer) {
  const photoId = randomUUID();
  await sendPhoto(user, photoId, file ?? (await createImage().jpeg().toBuffer())).expect(204);
  return photoId;
}

export async function listInboxItems(user: TestUser, type: string) {
  return (await user.get('/inbox')).items.filter((item: { type: string }) => item.type === type);
}

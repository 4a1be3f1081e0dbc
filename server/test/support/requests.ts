import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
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

export function askForHelp(user: TestUser, pact: Entity) {
  return user.post(`/pacts/${pact.id}/help-requests`, { id: randomUUID() });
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

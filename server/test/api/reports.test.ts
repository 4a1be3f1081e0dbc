import { expect, test } from 'vitest';
import { createClient, expectError } from '../support/client.js';
import { addInstanceWithoutMail } from '../support/mail.js';
import { buildCheer, QUIT, sendCheckIn, startPact } from '../support/pacts.js';
import { askForHelp, buildReport, replyToHelp, uploadPhoto } from '../support/requests.js';
import { addInstance, server, settleAt, setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

const listMails = () => server.inbox.listMessages('hello@example.com');

test('a report of a member reaches MAIL_FROM with both users and the details', async () => {
  const { owner, friend } = await startPact();
  await owner.post('/reports', buildReport('member', friend, 'Rude name'));
  const pattern = new RegExp(`Reporter: .*${owner.id}.*Reported: .*${friend.id}.*Rude name`, 's');
  expect(listMails()).toMatchObject([{ text: expect.stringMatching(pattern) }]);
});

test('OPERATOR_EMAIL receives the reports when it is set', async () => {
  const { owner, friend } = await startPact();
  const url = await addInstance({ OPERATOR_EMAIL: 'safety@example.com' });
  await createClient(owner.token, url).post('/reports', buildReport('member', friend));
  expect(server.inbox.listMessages()).toMatchObject([{ to: 'safety@example.com' }]);
});

test('a report of a cheer quotes it on one line', async () => {
  const { owner, friend, round } = await startPact();
  await sendCheckIn(owner, round).expect(200);
  const cheer = await friend.post('/cheers', buildCheer(owner, round, { text: 'a\nReason: b' }));
  await owner.post('/reports', buildReport('cheer', cheer));
  expect(listMails()[0]?.text).toContain('Content: "👏 a\\nReason: b"');
});

test('a report of a check-in attaches its photo', async () => {
  const { owner, friend, round } = await startPact();
  const { body: checkIn } = await sendCheckIn(friend, round, {
    photoId: await uploadPhoto(friend),
  });
  await owner.post('/reports', buildReport('check_in', checkIn));
  expect(listMails()).toMatchObject([{ attachmentTypes: ['image/jpeg'] }]);
});

test("a report of a help reply names the reply's author", async () => {
  const { owner, friend, pact } = await startPact({ habit: QUIT });
  const reply = await replyToHelp(friend, await askForHelp(owner, pact));
  expect((await owner.post('/reports', buildReport('help_reply', reply))).person.id).toBe(
    friend.id,
  );
});

test("a blocked member's check-in can still be reported", async () => {
  const { owner, friend, round } = await startPact();
  const { body: checkIn } = await sendCheckIn(friend, round);
  await owner.put(`/blocks/${friend.id}`);
  expect((await owner.post('/reports', buildReport('check_in', checkIn))).person.id).toBe(
    friend.id,
  );
});

test("the history holds only the caller's reports", async () => {
  const { owner, friend } = await startPact();
  const report = await owner.post('/reports', buildReport('member', friend));
  expect((await owner.get('/reports')).reports).toEqual([report]);
  expect((await friend.get('/reports')).reports).toEqual([]);
});

test('a resend sends no second e-mail', async () => {
  const { owner, friend } = await startPact();
  const report = buildReport('member', friend);
  await owner.post('/reports', report);
  await owner.post('/reports', report);
  expect(listMails()).toHaveLength(1);
});

test('the job sends, once, a report that was made while SMTP was down', async () => {
  const { owner, friend } = await startPact();
  await (await addInstanceWithoutMail(owner.token)).post('/reports', buildReport('member', friend));
  await settleAt('2027-01-11T05:05:00Z');
  await settleAt('2027-01-11T06:00:00Z');
  expect(listMails()).toHaveLength(1);
});

test("an unsent report outlives the reporter's account", async () => {
  const { owner, friend } = await startPact();
  await (await addInstanceWithoutMail(friend.token)).post('/reports', buildReport('member', owner));
  await friend.delete('/me');
  await settleAt('2027-01-11T05:05:00Z');
  expect(listMails()[0]?.text).toContain('Reporter: a deleted account');
});

test('refuses a report of oneself', async () => {
  const { owner } = await startPact();
  const response = await owner.send('post', '/reports', buildReport('member', owner));
  expectError(response, 400, 'invalid_request', 'subjectId');
});

test('refuses a report of a stranger', async () => {
  const { owner } = await startPact();
  const report = buildReport('member', await createUser());
  expectError(await owner.send('post', '/reports', report), 404, 'not_found');
});

test("refuses the id of another user's report", async () => {
  const { owner, friend } = await startPact();
  const { id } = await owner.post('/reports', buildReport('member', friend));
  const report = { ...buildReport('member', owner), id };
  expectError(await friend.send('post', '/reports', report), 409, 'id_conflict');
});

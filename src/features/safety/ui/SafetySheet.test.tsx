import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { AdaptersContext } from '@/shared/adapters/AdaptersContext';
import { queryClient } from '@/shared/api/queryClient';
import { draftStore } from '@/shared/storage/drafts';
import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildFriend, NOW } from '@test/builders';
import { createFakeAdapters } from '@test/fakeAdapters';

import type { ReportSubject } from '../model/reportSubject';
import { SafetySheet } from './SafetySheet';

const friend = buildFriend();
const CHEER: ReportSubject = { kind: 'cheer', cheerId: 'cheer-1' };
const DETAILS_LABEL = 'Anything to add? (optional)';

beforeEach(async () => {
  await draftStore.loadUser('user-1');
  jest.useFakeTimers();
  queryClient.clear();
  apiMock.onGet('/blocks').reply(200, { blocks: [] });
  apiMock.onPost('/reports').reply(200, {});
});

function renderSheet(subject: ReportSubject = CHEER) {
  const onClose = jest.fn();
  render(
    <AdaptersContext value={createFakeAdapters()}>
      <QueryClientProvider client={queryClient}>
        <SafetySheet person={friend} subject={subject} onClose={onClose} />
      </QueryClientProvider>
    </AdaptersContext>,
  );
  return { onClose };
}

async function pressControl(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function fillReport(details = '') {
  await pressControl(/^Report .*, Tell/);
  await pressControl('Spam or a scam');
  fireEvent.changeText(screen.getByLabelText(DETAILS_LABEL), details);
}

async function sendReport() {
  await pressControl('Send report');
  await screen.findByText('Thanks for telling us');
}

test.each<[ReportSubject, string, string]>([
  [{ kind: 'member' }, 'member', friend.id],
  [{ kind: 'checkIn', checkInId: 'check-in-1' }, 'check_in', 'check-in-1'],
  [CHEER, 'cheer', 'cheer-1'],
])('reports %j', async (subject, subjectType, subjectId) => {
  renderSheet(subject);
  await fillReport(' Links to a shop ');
  await sendReport();
  expect(getRequestBodies('post', '/reports')).toMatchObject([
    { subjectType, subjectId, reason: 'spam', details: 'Links to a shop' },
  ]);
});

test('requires a reason', async () => {
  renderSheet();
  await pressControl(/^Report this cheer/);
  await pressControl('Send report');
  expect(await screen.findByText('Choose the reason that fits best.')).toBeOnTheScreen();
});

test('refuses details over the limit', async () => {
  renderSheet();
  await fillReport('a'.repeat(501));
  await pressControl('Send report');
  expect(await screen.findByText('Keep it to 500 characters.')).toBeOnTheScreen();
});

test('thanks the user before the server answers', async () => {
  apiMock.onPost('/reports').reply(() => new Promise(() => {}));
  renderSheet();
  await fillReport();
  await pressControl('Send report');
  expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
});

test('retries a failed report with the same id and text', async () => {
  apiMock.onPost('/reports').reply(500, { code: 'internal_error' });
  renderSheet();
  await fillReport('Links to a shop');
  await pressControl('Send report');
  await waitFor(() => expect(apiMock.history.post).toHaveLength(1));
  await waitFor(() => expect(screen.getByLabelText('Send report')).toBeEnabled());
  apiMock.onPost('/reports').reply(200, {});
  await sendReport();
  await waitFor(() => expect(apiMock.history.post).toHaveLength(2));
  const [firstBody, secondBody] = getRequestBodies('post', '/reports');
  expect(secondBody).toEqual(firstBody);
});

test('restores the text of a report that was closed unsent', async () => {
  renderSheet();
  await fillReport('Links to a shop');
  screen.unmount();
  renderSheet();
  await pressControl(/^Report this cheer/);
  expect(screen.getByLabelText(DETAILS_LABEL)).toHaveDisplayValue('Links to a shop');
});

test('offers a block after a report', async () => {
  renderSheet();
  await fillReport();
  await sendReport();
  await pressControl('Block Theo too');
  expect(await screen.findByText('Block Theo?')).toBeOnTheScreen();
});

test('drops cached content when a block succeeds', async () => {
  const queryKey = ['pact', 'pact-1', 'feed'];
  queryClient.setQueryData(queryKey, 'cached content');
  apiMock.onPut(`/blocks/${friend.id}`).reply(204);
  renderSheet();
  await pressControl(/^Block Theo/);
  await pressControl('Block');
  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toBeUndefined());
});

test('closes before the server answers a block', async () => {
  apiMock.onPut(`/blocks/${friend.id}`).reply(() => new Promise(() => {}));
  const { onClose } = renderSheet();
  await pressControl(/^Block Theo/);
  await pressControl('Block');
  expect(onClose).toHaveBeenCalled();
});

test('offers an unblock for a person who is already blocked', async () => {
  apiMock.onGet('/blocks').reply(200, { blocks: [{ person: friend, createdAt: NOW }] });
  renderSheet({ kind: 'member' });
  expect(await screen.findByText('Unblock Theo')).toBeOnTheScreen();
});

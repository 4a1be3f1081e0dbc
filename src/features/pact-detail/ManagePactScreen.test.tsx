import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getPactDetailQuery } from '@/features/pacts/model/pactQueries';
import { queryClient } from '@/shared/api/queryClient';
import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildFriend, buildPact, buildPactDetail } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';

const MEMBER_VIEW = { isOwner: false, owner: buildFriend() };

async function renderSettings(overrides: Parameters<typeof buildPact>[0] = {}) {
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail({ pact: buildPact(overrides) }));
  const app = await renderApp('/pact/pact-1/manage');
  await screen.findByText('Members');
  return app;
}

const pressControl = (label: string | RegExp) => fireEvent.press(screen.getByLabelText(label));

test('gives a member none of the owner’s rows', async () => {
  await renderSettings(MEMBER_VIEW);
  expect(screen.queryByText('As the owner')).toBeNull();
});

test('opens the reminder’s settings', async () => {
  await renderSettings();
  pressControl(/^Reminder, /);
  expect(screen.getByRole('heading', { name: 'Reminder' })).toBeOnTheScreen();
});

test('returns to Home after leaving', async () => {
  const app = await renderSettings(MEMBER_VIEW);
  apiMock.onPost('/pacts/pact-1/leave').reply(204);
  pressControl(/^Leave the pact/);
  pressControl('Leave');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('leads an owner who wants to leave to transfer or end', async () => {
  await renderSettings();
  pressControl(/^Leave the pact/);
  expect(screen.getByText('A pact needs an owner')).toBeOnTheScreen();
});

test('rotates the invite code', async () => {
  await renderSettings();
  apiMock.onPost('/pacts/pact-1/invite-code').reply(200, buildPact());
  pressControl(/^Get a new invite code,/);
  pressControl('Get a new code');
  expect(await screen.findByText('Your new invite code is ready')).toBeOnTheScreen();
});

test('transfers the pact to the selected member', async () => {
  await renderSettings();
  apiMock.onPost('/pacts/pact-1/transfer').reply(200, buildPact());
  pressControl(/^Theo, /);
  pressControl(/^Make owner/);
  pressControl('Hand it over');
  await screen.findByText('Theo is the owner now');
  expect(getRequestBodies('post', '/pacts/pact-1/transfer')).toEqual([{ userId: 'user-2' }]);
});

test('archives an ended pact', async () => {
  await renderSettings({ state: 'ended' });
  apiMock.onPost('/pacts/pact-1/archive').reply(200, buildPact());
  pressControl(/^Archive the pact/);
  pressControl('Archive');
  expect(await screen.findByText('Read 20 pages is archived')).toBeOnTheScreen();
});

test('erases the cached pact when the viewer is removed', async () => {
  await renderSettings(MEMBER_VIEW);
  apiMock.onGet('/pacts/pact-1').reply(404, { code: 'not_found', message: '' });
  await emitSocketEvent('pact:update', { pactId: 'pact-1' });
  await screen.findByText('This pact isn’t open to you');
  expect(queryClient.getQueryData(getPactDetailQuery('pact-1').queryKey)).toBeUndefined();
});

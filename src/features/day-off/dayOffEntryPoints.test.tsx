import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import {
  buildDay,
  buildGridRow,
  buildHome,
  buildPact,
  buildPactDetail,
  buildPactRound,
  buildRecap,
} from '@test/builders';
import { buildDayOffRequest, buildMiss } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';

const URL = '/day-off-requests/day-off-1';
const dayOffRequests = [buildDayOffRequest()];

async function renderDetail(overrides: Parameters<typeof buildPactDetail>[0] = {}) {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()] }));
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail(overrides));
  await renderApp('/pact/pact-1');
  await screen.findByText('This week');
}

test('the viewer’s grid cell opens the form with its date selected', async () => {
  await renderDetail();
  fireEvent.press(screen.getByLabelText('You, Wednesday 20 January: Coming up'));
  fireEvent.press(await screen.findByLabelText('Ask for a day off'));
  expect(await screen.findByLabelText('Tomorrow')).toBeChecked();
});

test('the reason for yesterday’s miss opens the form with yesterday selected', async () => {
  const days = [buildDay({ date: '2027-01-18', status: 'missed' })];
  const pacts = [buildPact({ round: buildPactRound({ days }) })];
  apiMock.onGet('/home').reply(200, buildHome({ pacts, hasUnseenMiss: true }));
  apiMock.onGet('/me/misses').reply(200, { misses: [buildMiss()] });
  await renderApp('/');
  fireEvent.press(await screen.findByLabelText('Why?'));
  fireEvent.press(await screen.findByLabelText('Ask for a day off'));
  expect(await screen.findByLabelText('Yesterday')).toBeChecked();
});

test('a row of Pact Detail casts a vote', async () => {
  apiMock.onPost(`${URL}/vote`).reply(200, buildDayOffRequest({ viewerVote: 'yes' }));
  await renderDetail({ dayOffRequests });
  const votedRequest = buildDayOffRequest({ viewerVote: 'yes', canVote: false });
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail({ dayOffRequests: [votedRequest] }));
  fireEvent.press(screen.getByLabelText('Yes: Theo’s request'));
  fireEvent.press(screen.getByLabelText('Vote Yes'));
  await screen.findByText(/You voted/);
  expect(getRequestBodies('post', `${URL}/vote`)).toEqual([{ choice: 'yes' }]);
});

test('the grid marks an excused day', async () => {
  const days = [buildDay({ status: 'off', offReason: 'excused' })];
  await renderDetail({ grid: [buildGridRow({ days })] });
  expect(screen.getByLabelText('You, Tuesday 19 January: Excused')).toBeOnTheScreen();
});

test('a banner on Home opens the vote', async () => {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()], dayOffRequests }));
  apiMock.onGet(URL).reply(200, buildDayOffRequest());
  await renderApp('/');
  fireEvent.press(await screen.findByLabelText(/^Theo asks for time off/));
  expect(await screen.findByText('Time off for Theo?')).toBeOnTheScreen();
});

test('the Recap shows an open request', async () => {
  apiMock.onGet('/rounds/round-1/recap').reply(200, buildRecap({ dayOffRequests }));
  await renderApp('/pact/pact-1/recap/round-1');
  expect(await screen.findByLabelText(/^Theo asks for time off/)).toBeOnTheScreen();
});

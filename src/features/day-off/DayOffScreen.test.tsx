import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildHome, buildPact, buildPerson, TODAY } from '@test/builders';
import { buildDayOffRequest } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';

const PATH = '/pact/pact-1/day-off';
const URL = '/day-off-requests';

async function renderForm(query = '') {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()] }));
  await renderApp(PATH + query);
  await screen.findByText('Which days?');
}

test('sends the selected dates and the reason', async () => {
  const request = buildDayOffRequest({ person: buildPerson(), canVote: false });
  apiMock.onPost(URL).reply(200, request);
  apiMock.onGet(`${URL}/day-off-1`).reply(200, request);
  await renderForm('?date=2027-01-20');
  fireEvent.press(screen.getByLabelText('Today'));
  fireEvent.press(screen.getByLabelText('Travelling'));
  fireEvent.press(screen.getByLabelText('Ask for 2 days off'));
  await screen.findByText('Your friends are voting');
  expect(getRequestBodies('post', URL)).toMatchObject([
    { roundId: 'round-1', dates: [TODAY, '2027-01-20'], reason: 'I’m travelling.' },
  ]);
});

test('shows the new request before its own query has loaded', async () => {
  const request = buildDayOffRequest({ person: buildPerson(), canVote: false });
  apiMock.onPost(URL).reply(200, request);
  await renderForm(`?date=${TODAY}`);
  for (const url of ['/home', `${URL}/day-off-1`])
    apiMock.onGet(url).reply(() => new Promise(() => {}));
  fireEvent.press(screen.getByLabelText('Travelling'));
  fireEvent.press(screen.getByLabelText('Ask for the day off'));
  expect(await screen.findByText('Your friends are voting')).toBeOnTheScreen();
});

describe('after a lost response', () => {
  const submitForm = () => act(async () => fireEvent.press(screen.getByLabelText(/^Ask for/)));
  const countSentIds = () => new Set(getRequestBodies('post', URL).map(({ id }) => id)).size;

  beforeEach(async () => {
    apiMock.onPost(URL).timeout();
    await renderForm(`?date=${TODAY}`);
    fireEvent.press(screen.getByLabelText('Travelling'));
    await submitForm();
    await screen.findByRole('button', { name: 'Ask for the day off', busy: false });
  });

  test('the same dates are sent with the same id', async () => {
    await submitForm();
    const [firstBody] = getRequestBodies('post', URL);
    expect(getRequestBodies('post', URL)).toEqual([firstBody, firstBody]);
  });

  test('other dates are sent with a new id', async () => {
    fireEvent.press(screen.getByLabelText('Tomorrow'));
    await submitForm();
    expect(countSentIds()).toBe(2);
  });
});

test('requires a date', async () => {
  await renderForm();
  fireEvent.press(screen.getByLabelText('Ask for the day off'));
  expect(await screen.findByText('Pick at least one day.')).toBeOnTheScreen();
});

test('requires a reason', async () => {
  await renderForm(`?date=${TODAY}`);
  fireEvent.press(screen.getByLabelText('Ask for the day off'));
  expect(await screen.findByText(/so your friends know why/)).toBeOnTheScreen();
});

test('explains a refusal', async () => {
  apiMock.onPost(URL).reply(409, { code: 'day_off_pending', message: '' });
  await renderForm(`?date=${TODAY}`);
  fireEvent.press(screen.getByLabelText('Feeling ill'));
  fireEvent.press(screen.getByLabelText('Ask for the day off'));
  expect(await screen.findByText(/already voting on one of those days/)).toBeOnTheScreen();
});

test('keeps the reason after the screen closes', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByPlaceholderText('A few words are enough'), 'Night shift');
  await act(async () => router.replace('/'));
  await act(async () => router.push(PATH));
  expect(await screen.findByDisplayValue('Night shift')).toBeOnTheScreen();
});

test('explains when no date can be requested', async () => {
  await renderApp(PATH);
  expect(await screen.findByText('No days to take off')).toBeOnTheScreen();
});

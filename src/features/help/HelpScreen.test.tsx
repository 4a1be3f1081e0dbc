import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { apiMock, createDeferredReply, getRequestBodies } from '@test/apiMock';
import { buildFriend, buildHome, buildPact, buildPactDetail, buildTerms } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { buildHelpReply, buildHelpRequest } from '@test/requestBuilders';
import { emitSocketEvent } from '@test/socketMock';

const REQUESTS_URL = '/pacts/pact-1/help-requests';
const REPLIES_URL = '/help-requests/help-1/replies';
const pact = buildPact({ terms: buildTerms({ title: 'No Sugar Club', habit: { type: 'quit' } }) });
const friendRequest = buildHelpRequest({ person: buildFriend() });

async function renderHome() {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [pact] }));
  const app = await renderApp();
  await screen.findByText('Help me hold on');
  return app;
}

async function renderRequest(request = buildHelpRequest()) {
  apiMock.onGet('/help-requests/help-1').reply(200, request);
  await renderApp('/help/help-1');
  await screen.findByText('No Sugar Club');
}

const askForHelp = () => fireEvent.press(screen.getByLabelText('Help me hold on: No Sugar Club'));

describe('the member who asks', () => {
  test('breathes before the server answers', async () => {
    apiMock.onPost(REQUESTS_URL).reply(() => new Promise(() => {}));
    await renderHome();
    askForHelp();
    expect(await screen.findByText('Breathe in')).toBeOnTheScreen();
  });

  test('retries with the same id when friends could not be reached', async () => {
    apiMock.onPost(REQUESTS_URL).networkError();
    await renderHome();
    askForHelp();
    await screen.findByText('We couldn’t reach your friends yet.');
    fireEvent.press(screen.getByLabelText('Try again'));
    const [firstBody] = getRequestBodies('post', REQUESTS_URL);
    await waitFor(() =>
      expect(getRequestBodies('post', REQUESTS_URL)).toEqual([firstBody, firstBody]),
    );
  });

  test('learns that friends already know at the rate limit', async () => {
    apiMock.onPost(REQUESTS_URL).reply(429, { code: 'rate_limited', message: '' });
    await renderHome();
    askForHelp();
    expect(await screen.findByText(/they already know/)).toBeOnTheScreen();
  });

  test('is not told to wait in a pact without friends', async () => {
    apiMock.onGet('/home').reply(200, buildHome({ pacts: [{ ...pact, memberCount: 1 }] }));
    await renderRequest();
    expect(await screen.findByText(/^Nobody else is in this pact/)).toBeOnTheScreen();
  });

  test('finishes the exercise after a minute', async () => {
    await renderRequest();
    for (let second = 0; second < 60; second += 2) {
      await act(() => jest.advanceTimersByTimeAsync(2000));
    }
    expect(screen.getByText('A whole minute')).toBeOnTheScreen();
  });

  test('reads an old request without the exercise starting', async () => {
    await renderRequest(buildHelpRequest({ createdAt: '2027-01-18T12:00:00.000Z' }));
    expect(await screen.findByLabelText('Breathe for a minute')).toBeOnTheScreen();
  });

  test('reports a reply', async () => {
    apiMock.onPost('/reports').reply(201, {});
    await renderRequest(buildHelpRequest({ replies: [buildHelpReply()] }));
    fireEvent.press(await screen.findByRole('button', { name: /You’ve got this/ }));
    fireEvent.press(await screen.findByLabelText(/^Report this reply/));
    fireEvent.press((await screen.findAllByRole('radio'))[0]);
    fireEvent.press(screen.getByLabelText('Send report'));
    await waitFor(() =>
      expect(getRequestBodies('post', '/reports')).toMatchObject([
        { subjectType: 'help_reply', subjectId: 'help-reply-1' },
      ]),
    );
  });

  test('sees a reply live', async () => {
    await renderRequest();
    await emitSocketEvent('help:reply', buildHelpReply());
    expect(await screen.findByText('You’ve got this')).toBeOnTheScreen();
  });
});

describe('a friend', () => {
  test('sees a live banner on Home', async () => {
    await renderHome();
    await emitSocketEvent('help:new', friendRequest);
    expect(await screen.findByLabelText(/Theo needs a hand in No Sugar Club/)).toBeOnTheScreen();
  });

  test('answers in one tap', async () => {
    await renderRequest(friendRequest);
    fireEvent.press(screen.getByLabelText('🌊 It will pass'));
    await waitFor(() =>
      expect(getRequestBodies('post', REPLIES_URL)).toMatchObject([{ text: 'It will pass' }]),
    );
  });

  test('keeps the words of a failed reply', async () => {
    apiMock.onPost(REPLIES_URL).networkError();
    await renderRequest(friendRequest);
    fireEvent.press(screen.getByLabelText('Write your own'));
    fireEvent.changeText(await screen.findByLabelText('Your message'), ' Call me ');
    fireEvent.press(screen.getByLabelText('Send'));
    expect(await screen.findByText(/“Call me” wasn’t sent/)).toBeOnTheScreen();
  });

  test('resends a failed reply under its id when it is sent again', async () => {
    apiMock.onPost(REPLIES_URL).networkError();
    await renderRequest(friendRequest);
    fireEvent.press(screen.getByLabelText('🌊 It will pass'));
    await screen.findByText(/“It will pass” wasn’t sent/);
    await act(async () => fireEvent.press(screen.getByLabelText('🌊 It will pass')));
    const [{ id }] = getRequestBodies('post', REPLIES_URL);
    expect(getRequestBodies('post', REPLIES_URL)).toMatchObject([{ id }, { id }]);
  });

  test('gets the words back when a reply fails after the screen has closed', async () => {
    const deferredReply = createDeferredReply();
    apiMock.onPost(REPLIES_URL).reply(deferredReply.handleRequest);
    await renderRequest(friendRequest);
    fireEvent.press(screen.getByLabelText('Write your own'));
    fireEvent.changeText(await screen.findByLabelText('Your message'), 'Call me');
    await act(async () => fireEvent.press(screen.getByLabelText('Send')));
    await act(async () => router.replace('/'));
    await deferredReply.respond(500, { code: 'internal_error', message: '' });
    await screen.findByText(/^Your reply wasn’t sent/);
    await act(async () => router.push('/help/help-1'));
    fireEvent.press(await screen.findByLabelText('Write your own'));
    expect(await screen.findByDisplayValue('Call me')).toBeOnTheScreen();
  });

  test('has the reply sheet closed when a link opens another screen', async () => {
    await renderRequest(friendRequest);
    fireEvent.press(screen.getByLabelText('Write your own'));
    await screen.findByLabelText('Your message');
    await act(async () => router.push('/inbox'));
    expect(screen.queryByLabelText('Your message', { includeHiddenElements: true })).toBeNull();
  });

  test('is told when the request is unavailable', async () => {
    await renderApp('/help/help-1');
    expect(await screen.findByText('This one’s gone')).toBeOnTheScreen();
  });
});

test('the pact lists recent requests with their replies', async () => {
  const requests = [buildHelpRequest({ replies: [buildHelpReply()] })];
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail({ pact }));
  apiMock.onGet(REQUESTS_URL).reply(200, { requests });
  await renderApp('/pact/pact-1');
  expect(await screen.findByText('Theo You’ve got this 💪')).toBeOnTheScreen();
});

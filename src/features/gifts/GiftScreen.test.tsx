import { AccessibilityInfo } from 'react-native';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildHome, buildPetSummary, TODAY } from '@test/builders';
import { buildDailyGift, buildPostcard } from '@test/petBuilders';
import { renderApp } from '@test/renderApp';

async function unwrapGift(buttonName = 'Unwrap') {
  fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(1500));
}

test.each([
  [{ type: 'decoration', decoration: 'kite' }, 'Kite'],
  [{ type: 'seal', seal: '🍀' }, 'Clover seal'],
  [{ type: 'ticket', postcard: buildPostcard() }, 'Sandy Cove'],
])('reveals the gift %#', async (gift, expectedText) => {
  apiMock.onPost('/me/pet/gift').reply(200, buildDailyGift({ gift }));
  apiMock.onPost(/\/seen$/).reply(200, buildPetSummary());
  await renderApp('/pet/gift');
  await unwrapGift();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('announces the revealed gift to a screen reader', async () => {
  apiMock.onPost('/me/pet/gift').reply(200, buildDailyGift());
  await renderApp('/pet/gift');
  await unwrapGift();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Bouncy ball');
});

test('starts unwrapping before the server answers', async () => {
  apiMock.onPost('/me/pet/gift').reply(() => new Promise(() => {}));
  const { adapters } = await renderApp('/pet/gift');
  await unwrapGift('Gift box');
  expect(adapters.haptics.playEffect).toHaveBeenCalledWith('stamp');
});

test('a failed gift can be unwrapped again', async () => {
  apiMock.onPost('/me/pet/gift').networkErrorOnce();
  apiMock.onPost('/me/pet/gift').reply(200, buildDailyGift());
  await renderApp('/pet/gift');
  await unwrapGift();
  await unwrapGift('Try again');
  expect(screen.getByText('Bouncy ball')).toBeOnTheScreen();
});

test('says so when today’s gift is already open', async () => {
  apiMock.onGet('/home').reply(200, buildHome({ pet: buildPetSummary({ lastGiftDate: TODAY }) }));
  await renderApp('/pet/gift');
  expect(await screen.findByText('That’s today’s gift')).toBeOnTheScreen();
});

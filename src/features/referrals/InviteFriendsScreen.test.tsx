import { screen } from '@testing-library/react-native';

import { parseInviteCode } from '@/features/invites/model/inviteCode';
import { apiMock } from '@test/apiMock';
import { buildFriend, NOW } from '@test/builders';
import { pressButtons } from '@test/newPactSteps';
import { buildReferrals } from '@test/proBuilders';
import { renderApp } from '@test/renderApp';

function renderInviteFriends(overrides?: Parameters<typeof buildReferrals>[0]) {
  apiMock.onGet('/me/referrals').reply(200, buildReferrals(overrides));
  return renderApp('/me/invite-friends');
}

test('shares a message that holds the code', async () => {
  const { adapters } = await renderInviteFriends();
  await pressButtons('Share my invite');
  const [message] = jest.mocked(adapters.sharing.shareText).mock.calls[0]!;
  expect(parseInviteCode(message)).toBe('M4K7Q2XP');
});

test('shows the progress', async () => {
  const friends = [{ person: buildFriend(), joinedAt: NOW, hasCheckedIn: true }];
  await renderInviteFriends({ checkedInCount: 1, friends });
  expect(await screen.findByText('1 of 3 checked in')).toBeOnTheScreen();
});

test('shows the earned reward', async () => {
  await renderInviteFriends({ checkedInCount: 3, rewardedAt: NOW });
  expect(await screen.findByText('You earned 7 days of Pro!')).toBeOnTheScreen();
});

test('leads to code entry while a code can be redeemed', async () => {
  const app = await renderInviteFriends({ canRedeem: true });
  await pressButtons('Got a friend’s code\\?');
  expect(app.getPathname()).toBe('/enter-code');
});

test('offers a retry after a failed request', async () => {
  await renderApp('/me/invite-friends');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

import { act, screen, waitFor } from '@testing-library/react-native';

import { openUndoSheet } from '@/features/pacts/model/checkInSheetStore';
import { clearSession } from '@/features/session/model/sessionStore';
import { buildCheckIn, buildPact } from '@test/builders';
import { mockCheckInServer, STREAK_BEFORE_TODAY } from '@test/fakeCheckInServer';
import { renderApp } from '@test/renderApp';
import { pressControl, renderCheckInSheet } from '@test/renderPactType';

test('shows a check-in that is still queued as done', async () => {
  const { adapters, setOnline } = await renderCheckInSheet(buildPact());
  await setOnline(false);
  await pressControl('Check in');
  await waitFor(() =>
    expect(adapters.widget.setTimeline.mock.lastCall[0][0]).toMatchObject({
      streakCount: 1,
      todayStatus: 'done',
    }),
  );
});

test('takes an undo that is still queued off the streak', async () => {
  mockCheckInServer(buildCheckIn());
  const { adapters, setOnline } = await renderApp();
  await screen.findByText('1 of 1 kept');
  await setOnline(false);
  await act(async () => openUndoSheet('pact-1'));
  await pressControl('Take it back');
  await waitFor(() =>
    expect(adapters.widget.setTimeline.mock.lastCall[0][0].streakCount).toBe(STREAK_BEFORE_TODAY),
  );
});

test('is cleared when the session ends', async () => {
  const { adapters } = await renderApp();
  expect(adapters.widget.clear).not.toHaveBeenCalled();
  await act(() => clearSession(adapters.secureStorage));
  expect(adapters.widget.clear).toHaveBeenCalledTimes(1);
});

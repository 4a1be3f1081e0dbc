import { act, waitFor } from '@testing-library/react-native';

import { clearSession } from '@/features/session/model/sessionStore';
import { buildPact } from '@test/builders';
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

test('is cleared when the session ends', async () => {
  const { adapters } = await renderApp();
  expect(adapters.widget.clear).not.toHaveBeenCalled();
  await act(() => clearSession(adapters.secureStorage));
  expect(adapters.widget.clear).toHaveBeenCalledTimes(1);
});

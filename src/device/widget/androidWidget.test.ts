import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import { createAndroidWidget } from './androidWidget';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const TIMELINE = [
  { startMs: 1000, streakCount: 12, todayStatus: 'done' },
  { startMs: 5000, streakCount: 12, todayStatus: 'due' },
];

/** Runs the system's periodic update at `nowMs`, and returns the text of the light widget. */
async function runPeriodicUpdate(nowMs) {
  jest.useFakeTimers({ now: nowMs });
  const renderWidget = jest.fn();
  await registerWidgetTaskHandler.mock.calls[0][0]({ renderWidget });
  const { type: Component, props } = renderWidget.mock.calls[0][0].light;
  return Component(props).props.accessibilityLabel;
}

test('redraws when the timeline changes', async () => {
  await createAndroidWidget().setTimeline(TIMELINE);
  expect(requestWidgetUpdate.mock.calls).toMatchObject([[{ widgetName: 'Streak' }]]);
});

test.each([
  [4999, 'Done for Thu'],
  [5000, 'Not done yet'],
])('a periodic update at %i ms draws "%s"', async (nowMs, expected) => {
  await createAndroidWidget().setTimeline(TIMELINE);
  expect(await runPeriodicUpdate(nowMs)).toContain(expected);
});

test('clearing shows the signed-out state', async () => {
  const widget = createAndroidWidget();
  await widget.setTimeline(TIMELINE);
  await widget.clear();
  expect(await runPeriodicUpdate(2000)).toBe('Sign in to start');
});

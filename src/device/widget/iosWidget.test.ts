import { runInNewContext } from 'node:vm';

import { createWidget } from 'expo-widgets';

import { darkTheme } from '@/shared/theme/themes';

import { createIosWidget } from './iosWidget';
import { getWidgetContent } from './widgetContent';

const mockNativeWidget = { updateTimeline: jest.fn(), updateSnapshot: jest.fn() };

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => mockNativeWidget) }));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const VIEWS = ['HStack', 'Image', 'Rectangle', 'Spacer', 'Text', 'VStack', 'ZStack'];
const MODIFIERS = ['accessibilityLabel', 'background', 'font', 'foregroundStyle', 'padding'];
const STATE = { streakCount: 12, todayStatus: 'done' };

/** Evaluates the layout's source text with nothing but the globals of the widget extension. */
function renderLayout(content, environment = {}) {
  createIosWidget();
  const createNode = (type, props) => ({ type, props });
  const layout = runInNewContext(`(${createWidget.mock.calls[0][1]})`, {
    ...Object.fromEntries(VIEWS.map((name) => [name, name])),
    ...Object.fromEntries(MODIFIERS.map((name) => [name, (value) => value])),
    shapes: { capsule: () => ({}) },
    _jsx: createNode,
    _jsxs: createNode,
  });
  return JSON.stringify(layout(content, environment));
}

test('passes each entry to WidgetKit with its date', async () => {
  await createIosWidget().setTimeline([{ ...STATE, startMs: 5000 }]);
  expect(mockNativeWidget.updateTimeline.mock.calls[0][0]).toMatchObject([
    { date: new Date(5000), props: { streakText: '12', statusText: 'Done for today' } },
  ]);
});

test('clearing shows the signed-out state', async () => {
  await createIosWidget().clear();
  expect(mockNativeWidget.updateSnapshot.mock.calls[0][0].statusText).toBe('Sign in to start');
});

test('the layout draws the streak without the app’s modules', () => {
  expect(renderLayout(getWidgetContent(STATE))).toContain('"children":"12"');
});

test('the layout follows dark mode', () => {
  const tree = renderLayout(getWidgetContent(STATE), { colorScheme: 'dark' });
  expect(tree).toContain(darkTheme.colors.surface);
});

test('the layout accepts the placeholder’s empty props', () => {
  expect(renderLayout({})).toContain('Spacer');
});

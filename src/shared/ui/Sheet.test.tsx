import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { AccessibilityLayer } from './AccessibilityLayer';
import { Sheet } from './Sheet';
import { Text } from './Text';

function Layers({ sheetTitles }) {
  return (
    <>
      <AccessibilityLayer>
        <Text>Screen</Text>
      </AccessibilityLayer>
      {sheetTitles.map((title) => (
        <Sheet key={title} title={title} onClose={() => {}} />
      ))}
    </>
  );
}

async function renderWithScreenReader(sheetTitles) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  render(<Layers sheetTitles={sheetTitles} />);
  await act(async () => {});
}

test('hides the screen behind it from a screen reader', async () => {
  await renderWithScreenReader(['First']);
  expect(screen.queryByText('Screen')).toBeNull();
});

test('leaves only the topmost of two sheets to a screen reader', async () => {
  await renderWithScreenReader(['First', 'Second']);
  expect(screen.getAllByText(/First|Second/)).toEqual([screen.getByText('Second')]);
});

test('returns the screen to a screen reader when it closes', async () => {
  await renderWithScreenReader(['First']);
  screen.rerender(<Layers sheetTitles={[]} />);
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test('closes on Android’s back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet title="First" onClose={onClose} />);
  await act(async () => {});
  const [, handleBackPress] = addListener.mock.lastCall;
  handleBackPress();
  expect(onClose).toHaveBeenCalled();
});

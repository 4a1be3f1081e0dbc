import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { Screen } from './Screen';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;

function emitKeyboardEvent(eventName, screenY) {
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

async function renderWithKeyboard(keyboardHeight) {
  render(<Screen hidesOfflineBanner />);
  const nativeEvent = { layout: { y: 0, height: WINDOW_HEIGHT } };
  await act(async () => fireEvent(screen.root, 'layout', { nativeEvent, persist: () => {} }));
  await emitKeyboardEvent('keyboardDidShow', WINDOW_HEIGHT - keyboardHeight);
}

describe('on edge-to-edge Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('ends above the keyboard', async () => {
    await renderWithKeyboard(300);
    expect(screen.root).toHaveStyle({ paddingBottom: 300 });
  });

  test('fills the window again after the keyboard hides', async () => {
    await renderWithKeyboard(300);
    await emitKeyboardEvent('keyboardDidHide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT);
    expect(screen.root).toHaveStyle({ paddingBottom: 0 });
  });
});

import { AccessibilityInfo, TextInput } from 'react-native';

import { applyClockOffset } from '../devClock';
import { CLOCK_OFFSET_EVENT } from './controls';

/** Removes the differences from a phone that the app must not need to know of. */
export function prepareBrowser(): void {
  // BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
  // A sheet moves the screen reader's focus with sendAccessibilityEvent, which it lacks too.
  Object.assign(AccessibilityInfo, { sendAccessibilityEvent: () => undefined });

  const style = document.createElement('style');
  style.textContent = 'input:focus, textarea:focus { outline: none; }';
  document.head.append(style);

  window.addEventListener(CLOCK_OFFSET_EVENT, (event) => {
    void applyClockOffset((event as CustomEvent<number>).detail);
  });
}

import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('announces an error', () => {
  render(<TextField label="Name" value="" error="Enter a name." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

test('does not repeat an error on each keystroke', () => {
  const { rerender } = render(<TextField label="Name" value="a" error="Too short." />);
  rerender(<TextField label="Name" value="ab" error="Too short." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

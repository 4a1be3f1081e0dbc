import { render, screen } from '@testing-library/react-native';

import { ArtFrame } from './ArtFrame';

test('is hidden from screen readers without accessibilityLabel', () => {
  render(<ArtFrame size={40}>{null}</ArtFrame>);
  expect(screen.toJSON()).toHaveProperty(['props', 'aria-hidden'], true);
});

test('is an image with accessibilityLabel', () => {
  render(
    <ArtFrame size={40} accessibilityLabel="Mochi">
      {null}
    </ArtFrame>,
  );
  expect(screen.getByRole('img', { name: 'Mochi' })).toBeOnTheScreen();
});

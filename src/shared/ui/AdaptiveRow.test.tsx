import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AdaptiveRow } from './AdaptiveRow';

function renderInWindow({ width, fontScale }) {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
  render(<AdaptiveRow />);
}

test('is a line on a small phone at the default text size', () => {
  renderInWindow({ width: 320, fontScale: 1 });
  expect(screen.root).toHaveStyle({ flexDirection: 'row' });
});

test('is stacked on a large phone at 200% text', () => {
  renderInWindow({ width: 430, fontScale: 2 });
  expect(screen.root).not.toHaveStyle({ flexDirection: 'row' });
});

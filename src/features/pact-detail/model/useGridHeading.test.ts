import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useGridHeading } from './useGridHeading';

test.each([
  [430, 1, 'Joon', { layout: 'besideAvatar', width: 88 }],
  [390, 1, 'Joon', { layout: 'belowAvatar', width: 50 }],
  [320, 1, 'Joon', { layout: 'stacked' }],
  [390, 2, 'Joon', { layout: 'stacked' }],
  [430, 1, 'Christopher', { layout: 'belowAvatar', width: 77 }],
  [430, 1, 'Maximilian Wolfenstein', { layout: 'stacked' }],
])(
  'at %i points and font scale %i, the heading for %s is %j',
  (width, fontScale, name, expected) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
    expect(renderHook(() => useGridHeading(['You', name])).result.current).toEqual(expected);
  },
);

import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useGridHeading } from './useGridHeading';

test.each([
  [430, 1, { width: 88, isNameBelowAvatar: false }],
  [390, 1, { width: 52, isNameBelowAvatar: true }],
  [320, 1, { width: null, isNameBelowAvatar: false }],
  [390, 2, { width: null, isNameBelowAvatar: false }],
])('at %i points and font scale %i, the heading is %j', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
  expect(renderHook(useGridHeading).result.current).toEqual(expected);
});

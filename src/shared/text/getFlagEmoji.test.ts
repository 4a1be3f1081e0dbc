import { getFlagEmoji } from './getFlagEmoji';

test('turns a code into its flag', () => {
  expect(getFlagEmoji('JP')).toBe('🇯🇵');
});

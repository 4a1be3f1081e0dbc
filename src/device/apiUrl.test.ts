import { parseApiUrl } from './apiUrl';

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each([undefined, '', 'api.example.com', 'https://'])(
  'names the setting when it is %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

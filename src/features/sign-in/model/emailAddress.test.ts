import { isPlausibleEmail } from './emailAddress';

test.each(['sam@example.com', 'sam.o+pacts@mail.example.co.uk'])('accepts %s', (email) => {
  expect(isPlausibleEmail(email)).toBe(true);
});

test.each(['sam', 'sam@example', 'sam@example.', 'sam@@example.com', 'sam o@example.com'])(
  'refuses %s',
  (email) => {
    expect(isPlausibleEmail(email)).toBe(false);
  },
);

test('refuses an address over the length limit', () => {
  expect(isPlausibleEmail(`${'a'.repeat(250)}@example.com`)).toBe(false);
});

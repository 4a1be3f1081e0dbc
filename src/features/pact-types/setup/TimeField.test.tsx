import { fireEvent, render, screen } from '@testing-library/react-native';

import { AdaptersContext } from '@/shared/adapters/AdaptersContext';
import { createFakeAdapters, createFakeClock } from '@test/fakeAdapters';

import { TimeField } from './TimeField';

test('opens the picker in the current year, away from a daylight saving change', async () => {
  const DateTimePicker = jest.fn(() => null);
  const clock = createFakeClock('2029-03-11T12:00:00Z');
  render(
    <AdaptersContext value={createFakeAdapters({ clock, DateTimePicker })}>
      <TimeField label="Wake up by" time="02:30" onChange={jest.fn()} />
    </AdaptersContext>,
  );
  fireEvent.press(await screen.findByLabelText(/^Wake up by/));
  expect(DateTimePicker.mock.lastCall[0].initialValue).toEqual(new Date(2029, 0, 10, 2, 30));
});

import { render } from '@testing-library/react-native';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import { DateTimePicker } from './DateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

const initialValue = new Date('2027-01-19T19:00:00Z');
const minimumValue = new Date('2027-01-19T12:00:00Z');

test('opens the native picker on the initial value, bounded by the minimum', () => {
  render(
    <DateTimePicker mode="datetime" initialValue={initialValue} minimumValue={minimumValue} />,
  );
  expect(ModalDateTimePicker.mock.lastCall[0]).toMatchObject({
    isVisible: true,
    mode: 'datetime',
    date: initialValue,
    minimumDate: minimumValue,
  });
});

test('reports the confirmed value', () => {
  const onConfirm = jest.fn();
  render(<DateTimePicker mode="time" initialValue={initialValue} onConfirm={onConfirm} />);
  ModalDateTimePicker.mock.lastCall[0].onConfirm(minimumValue);
  expect(onConfirm).toHaveBeenCalledWith(minimumValue);
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { dayAt, today } from '@/lib/calendar';
import { speak } from '../../../../tests/support/locale';
import { travelTo } from '../../../../tests/support/timeZone';
import { MomentInput } from './MomentInput';

/** Presses the field, and returns what the platform's picker was given. */
function openPicker(props) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  render(<MomentInput label="When" value="" invalid={false} {...props} />);
  fireEvent.press(screen.getByRole('button'));
  return Platform.OS === 'android'
    ? openDialog.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

beforeAll(() => {
  travelTo('America/Los_Angeles');
  speak('ar-EG');
});
afterAll(() => travelTo());

test.each([
  ['date', '2024-05-09'],
  ['time', '23:05'],
])('a chosen %s is held as local %s, whatever the phone’s language', (mode, held) => {
  const onChange = jest.fn();
  openPicker({ mode, onChange }).onValueChange(null, new Date('2024-05-10T06:05:00Z'));
  expect(onChange).toHaveBeenLastCalledWith(held);
});

test('a date picker opens on its value, and stops at today', () => {
  const picker = openPicker({ mode: 'date', value: '2024-05-09', onChange: jest.fn() });
  expect(picker.value).toEqual(new Date('2024-05-09T07:00:00Z'));
  expect(dayAt(picker.maximumDate)).toBe(today());
});

test('opening a blank field fills it on iOS, whose wheels have no OK button, and not on Android', () => {
  const onChange = jest.fn();
  openPicker({ mode: 'time', startAt: '22:30', onChange });
  expect(onChange.mock.calls).toEqual(Platform.OS === 'ios' ? [['22:30']] : []);
});

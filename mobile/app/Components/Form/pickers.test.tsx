import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import { DateTimeBox } from './DateTimeBox';
import { SelectBox } from './SelectBox';

/** Turns the platform's picker to `instant`, and gives the options that it was opened with. */
function pick(field: RegExp, instant: string) {
  const open =
    Platform.OS === 'android' && jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  press(field);
  const options = open ? open.mock.lastCall![0] : screen.UNSAFE_getByType(DateTimePicker).props;
  act(() => options.onValueChange({}, new Date(instant)));
  if (!open) press('Done');
  return options;
}

test.each([
  ['date', '2027-03-14', /Mar 14, 2027/, '2027-12-31T12:00:00Z', '2027-12-31'],
  ['time', '02:30', /2:30\sAM/, '2000-01-01T23:45:00Z', '23:45'],
] as const)(
  'a %s is wall-clock text, whatever the zone of the phone',
  async (mode, value, shown, turned, read) => {
    const onChange = jest.fn();
    await renderScreen(() => <DateTimeBox label="Start" {...{ mode, value, onChange }} />);
    const options = pick(shown, turned);
    expect(options.timeZoneName).toBe('UTC');
    expect(options.value.toISOString()).toContain(value);
    expect(onChange.mock.calls).toEqual([[read]]);
  },
);

test.each([
  ['today where the phone is', {}, '2027-01-05'],
  ['its first allowed day', { min: '2027-03-01' }, '2027-03-01'],
  ['its last allowed day', { min: '', max: '2011-01-05' }, '2011-01-05'],
  ['its first day when the limits cross', { min: '2027-03-01', max: '2027-02-01' }, '2027-03-01'],
])('an empty date opens on %s', async (_, limits, day) => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-06T02:00:00Z'));
  const field = { label: 'Until', value: '', onChange() {}, ...limits };
  await renderScreen(() => <DateTimeBox mode="date" {...field} />);
  if (Platform.OS === 'ios') press(/^Until/);
  const options =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : pick(/^Until/, `${day}T12:00:00Z`);
  expect(options.value.toISOString()).toContain(day);
  now.mockRestore();
});

test('a select gives back its own values, null included', async () => {
  const onChange = jest.fn();
  const options = [
    { value: null, label: 'None' },
    { value: 15, label: '15 min' },
  ];
  await renderScreen(() => <SelectBox label="Reminder" value={15} {...{ options, onChange }} />);
  if (Platform.OS === 'ios') press('Reminder, 15 min');
  expect(screen.UNSAFE_getByType(Picker).props.accessibilityLabel).toBe('Reminder');
  act(() => screen.UNSAFE_getByType(Picker).props.onValueChange(0, 0));
  if (Platform.OS === 'ios') press('Done');
  expect(onChange.mock.calls).toEqual([[null]]);
});

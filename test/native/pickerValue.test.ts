import {
  formatPickerValue,
  parsePickerValue,
} from '../../src/native/dateTimePicker/pickerValue';

test.each([
  ['time', '00:00'],
  ['time', '02:30'],
  ['time', '23:59'],
  ['date', '2027-03-14'],
  ['date', '2028-02-29'],
])('the %s %s passes through the picker unchanged', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});

test('a picked time is read in UTC', () => {
  expect(formatPickerValue('time', new Date('2027-03-14T02:30Z'))).toBe(
    '02:30',
  );
});

test("a picked date is read in the phone's zone", () => {
  expect(formatPickerValue('date', new Date(2027, 0, 11, 23, 59))).toBe(
    '2027-01-11',
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addMonths, dayNumber, weekdayOf } from '../time/days';
import { daysOf, firstWeekdayOf, monthGridOf, periodOf, stepDay } from './periods';

test('weeks begin on the day that the region uses', () => {
  expect(['US', 'MX', 'ES', 'CL', 'GB', 'EG', 'ZZ'].map(firstWeekdayOf)).toEqual([
    7, 7, 1, 1, 1, 6, 1,
  ]);
  expect(periodOf('week', '2027-01-03', 1)).toEqual({ first: '2026-12-28', last: '2027-01-03' });
  expect(periodOf('week', '2027-01-03', 7)).toEqual({ first: '2027-01-03', last: '2027-01-09' });
});

test('a month and a year run from their first day to their last', () => {
  expect(periodOf('month', '2028-02-10', 1)).toEqual({ first: '2028-02-01', last: '2028-02-29' });
  expect(periodOf('year', '2028-02-10', 1)).toEqual({ first: '2028-01-01', last: '2028-12-31' });
});

test('a month grid is whole weeks of consecutive dates that cover the month', () => {
  const months = fc.integer({ min: 0, max: 3599 }).map((count) => addMonths('1900-01', count));
  fc.assert(
    fc.property(months, fc.integer({ min: 1, max: 7 }), (month, firstWeekday) => {
      const days = daysOf(monthGridOf(month, firstWeekday));
      expect([28, 35, 42]).toContain(days.length);
      expect(weekdayOf(days[0]!)).toBe(firstWeekday);
      expect(days.map(dayNumber)).toEqual(days.map((_, at) => dayNumber(days[0]!) + at));
      expect(days.slice(0, 7)).toContain(`${month}-01`);
      expect(days.slice(-7)).toContain(periodOf('month', `${month}-01`, 1).last);
    }),
    { seed: 1 },
  );
});

test('stepping a month from 31 January lands in February', () => {
  expect(stepDay('month', '2027-01-31', 1)).toBe('2027-02-28');
  expect(stepDay('month', '2027-03-31', -1)).toBe('2027-02-28');
  expect(stepDay('year', '2028-02-29', 1)).toBe('2029-02-28');
  expect(stepDay('week', '2027-12-28', 1)).toBe('2028-01-04');
});

test('stepping stops at the ends of the calendar', () => {
  expect(stepDay('day', '1900-01-01', -1)).toBe('1900-01-01');
  expect(stepDay('month', '2199-12-05', 1)).toBe('2199-12-05');
});

import moment from 'moment-timezone';
import { expect, test } from 'vitest';

import { ZONES } from '../schedule/testing/reference';
import { HOUR_MS, MINUTE_MS } from './days';
import { wallTimeFromMs } from './wallClock';
import { instantOf, minuteOfDayAt, wallTimeAt, windowOfDays } from './zones';

test.for([...ZONES, 'Pacific/Apia'])(
  '%s converts as moment does around every clock change',
  (zone) => {
    const changes = moment.tz.zone(zone).untils.filter((at) => at > 1e12 && at < 2.3e12);
    for (const change of [...changes, 1.8e12]) {
      const wall = change + moment.tz(change - 1, zone).utcOffset() * MINUTE_MS;
      for (let step = -2 * HOUR_MS; step <= 2 * HOUR_MS; step += 30 * MINUTE_MS) {
        const wallTime = wallTimeFromMs(wall + step);
        const reference = moment.tz(change + step, zone);
        expect(instantOf(wallTime, zone)).toBe(+moment.tz(moment.utc(wallTime).toArray(), zone));
        expect(wallTimeAt(change + step, zone)).toBe(reference.format('YYYY-MM-DDTHH:mm'));
        expect(minuteOfDayAt(change + step, zone)).toBe(reference.hour() * 60 + reference.minute());
      }
    }
  },
);

test('a day without a midnight starts at 01:00 and lasts 23 hours', () => {
  const { from, to } = windowOfDays('2027-09-05', '2027-09-05', 'America/Santiago');
  expect(wallTimeAt(from, 'America/Santiago')).toBe('2027-09-05T01:00');
  expect(to - from).toBe(23 * HOUR_MS);
});

import { activityRow, markRow } from '../src/schedule/testing/rows';

/** A case's series as the rows that the app and the server hold. */
export function rowsOfSeries(list) {
  return {
    activities: list.map(({ skip, ...timing }, index) => activityRow(String(index), timing)),
    marks: list.flatMap(({ skip = [] }, index) =>
      skip.map((day) => markRow(String(index), day, { skipped: true })),
    ),
  };
}

export const utc = (instant) => new Date(instant).toISOString().replace('.000', '');

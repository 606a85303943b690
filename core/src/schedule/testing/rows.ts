import type { Activity, ActivityFields } from '../activity';
import { markId, type OccurrenceMark } from '../occurrenceMark';
import { NO_REPEAT, repeats, type Rule, type Timing } from '../timing';

export const timingAt = (
  start: string,
  durationMin = 60,
  rule: Partial<Rule> = {},
  timeZone = 'America/New_York',
): Timing => ({ start, timeZone, durationMin, rule: { ...NO_REPEAT, ...rule } });

export const activityFields = (
  timing: Timing,
  fields: Partial<ActivityFields> = {},
): ActivityFields => ({
  title: 'Activity',
  typeId: 'work',
  address: null,
  lat: null,
  lng: null,
  reminderMin: 15,
  notes: '',
  timing,
  ...fields,
});

export const activityRow = (
  id: string,
  timing: Timing,
  fields: Partial<Activity> = {},
): Activity => ({
  ...activityFields(timing, { title: id }),
  id,
  kind: 'general',
  status: 'active',
  done: false,
  seriesId: repeats(timing) ? id : null,
  assignment: null,
  ...fields,
});

export const markRow = (
  activityId: string,
  day: string,
  fields: Partial<OccurrenceMark>,
): OccurrenceMark => ({
  id: markId(activityId, day),
  activityId,
  day,
  done: false,
  skipped: false,
  moved: null,
  details: null,
  ...fields,
});

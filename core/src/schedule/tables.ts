import { defineTable, UNDATED } from '../sync/defineTable';
import { monthOf } from '../time/days';
import { activitySchema } from './activity';
import { activityTypeSchema } from './activityType';
import { markBucket, occurrenceMarkSchema } from './occurrenceMark';
import { repeats } from './timing';

export const scheduleTables = {
  activityTypes: defineTable(activityTypeSchema),
  activities: defineTable(activitySchema, ({ timing }) =>
    repeats(timing) ? UNDATED : monthOf(timing.start),
  ),
  occurrenceMarks: defineTable(occurrenceMarkSchema, markBucket),
};

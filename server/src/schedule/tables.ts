import type { Activity } from '@planner/core/schedule/activity';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

import { syncedColumns, syncedKeys } from '../sync/syncedTable';

export const activityTypes = pgTable(
  'activity_types',
  { ...syncedColumns(), name: text(), color: text().notNull(), kind: text().notNull() },
  syncedKeys,
);

/** The company that may see an activity. Null for a private one, and for a copy after unlinking. */
export const VISIBLE_TO = `(case when assignment->>'readOnly' = 'false' then assignment->>'companyId' end)`;

export const activities = pgTable(
  'activities',
  {
    ...syncedColumns(),
    title: text().notNull(),
    typeId: text().notNull(),
    kind: text().notNull(),
    address: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    reminderMin: integer(),
    notes: text().notNull(),
    timing: jsonb().$type<Activity['timing']>().notNull(),
    status: text().notNull(),
    done: boolean().notNull(),
    seriesId: text(),
    assignment: jsonb().$type<Activity['assignment']>(),
  },
  (table) => [
    ...syncedKeys(table),
    index('activities_assigned_index')
      .on(table.userId)
      .where(sql`assignment is not null`),
    index('activities_company_index')
      .on(sql.raw(VISIBLE_TO), table.id)
      .where(sql.raw(`${VISIBLE_TO} is not null`)),
  ],
);

export const occurrenceMarks = pgTable(
  'occurrence_marks',
  {
    ...syncedColumns(),
    activityId: text().notNull(),
    day: date().notNull(),
    done: boolean().notNull(),
    skipped: boolean().notNull(),
    moved: jsonb(),
    details: jsonb(),
  },
  syncedKeys,
);

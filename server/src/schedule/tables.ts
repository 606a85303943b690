import type { Activity } from '@planner/core/schedule/activity';
import { boolean, date, doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { syncedColumns, syncedKeys } from '../sync/syncedTable';

export const activityTypes = pgTable(
  'activity_types',
  { ...syncedColumns(), name: text(), color: text().notNull(), kind: text().notNull() },
  syncedKeys,
);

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
  syncedKeys,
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

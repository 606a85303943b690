import { z } from 'zod';

import { userText } from '../text/userText';

export const kindSchema = z.enum(['general', 'visit', 'service']);
export type ActivityKind = z.infer<typeof kindSchema>;

/** Visits and services take place somewhere. */
export const hasAddress = (kind: ActivityKind): boolean => kind !== 'general';

export const typeFieldsSchema = z.object({
  name: userText(30, 'typeNameTooLong').min(1, 'typeNameRequired'),
  color: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, 'typeColorInvalid'),
});

export const activityTypeSchema = z.object({
  id: z.string(),
  /** Null for a default type that has not been renamed: see `typeName`. */
  name: z.string().nullable(),
  color: z.string(),
  kind: kindSchema,
});

export type ActivityType = z.infer<typeof activityTypeSchema>;

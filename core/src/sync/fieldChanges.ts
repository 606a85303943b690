import { deepEqual } from 'fast-equals';
import { z } from 'zod';

import { Refusal } from '../refusals/refusal';

/** Each changed field's old and new value. Without `from`, the new value overwrites any. */
type FieldChanges<Fields> = { [K in keyof Fields]?: { from?: Fields[K]; to: Fields[K] } };

export function fieldChangesSchema<Shape extends Record<string, z.ZodType>>(
  fields: z.ZodObject<Shape>,
) {
  const changes = Object.entries(fields.shape).map(
    ([name, field]) => [name, z.object({ from: field.optional(), to: field }).optional()] as const,
  );
  type Changes = FieldChanges<z.output<typeof fields>>;
  return z.object(Object.fromEntries(changes)) as z.ZodType as z.ZodType<Changes, Changes>;
}

/** The fields of `edited` that differ from `original`. */
export function diffFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): FieldChanges<Fields> {
  const changes: FieldChanges<Fields> = {};
  for (const name of Object.keys(edited) as (keyof Fields)[]) {
    if (!deepEqual(original[name], edited[name])) {
      changes[name] = { from: original[name], to: edited[name] };
    }
  }
  return changes;
}

/** The patch to apply. Refuses when a stored value is neither the old nor the new one. */
export function mergeFields<Fields extends object>(
  stored: NoInfer<Fields>,
  changes: FieldChanges<Fields>,
): Partial<Fields> {
  const patch: Partial<Fields> = {};
  for (const name of Object.keys(changes) as (keyof Fields)[]) {
    const change = changes[name];
    if (!change || deepEqual(stored[name], change.to)) continue;
    if (change.from !== undefined && !deepEqual(stored[name], change.from)) {
      throw new Refusal('changedElsewhere', { field: String(name) });
    }
    patch[name] = change.to;
  }
  return patch;
}

/** The same changes, set to overwrite whatever is stored. */
export function overwriting<Changes extends FieldChanges<Record<string, unknown>>>(
  changes: Changes,
): Changes {
  return Object.fromEntries(
    Object.entries(changes).map(([name, change]) => [name, change && { to: change.to }]),
  ) as Changes;
}

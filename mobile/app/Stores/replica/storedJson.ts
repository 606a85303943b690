import type { z } from 'zod';

/** Stored text as the value that `schema` describes, or undefined when it is lost or damaged. */
export function parseStored<Value>(
  text: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

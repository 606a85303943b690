import { z } from 'zod';

export type Path = (string | number)[];

export interface Sampling {
  pick: <T>(choices: readonly T[]) => T;
  /** Each string field takes the first of these that its schema accepts. */
  texts: readonly string[];
  idsFor: (field: string) => readonly string[];
}

export const isIdField = (field: string) => /^ids?$|Ids?$|^reassignTo$/.test(field);

/** The name that says what a path holds: `changes.typeId.to` and `ids.0` are named by their parent. */
export const fieldOf = (path: Path): string =>
  String(path.findLast((step, at) => typeof step === 'string' && path[at - 2] !== 'changes'));

/** A random input of the schema's shape, valid but for rules that span fields. */
export function sampleInput(schema: z.core.$ZodType, sampling: Sampling, path: Path = []): unknown {
  const { pick, texts, idsFor } = sampling;
  const sample = (inner: z.core.$ZodType, ...steps: Path) =>
    sampleInput(inner, sampling, [...path, ...steps]);
  const accepts = (value: unknown) => z.safeParse(schema, value).success;

  if (schema instanceof z.ZodObject) {
    const fields = Object.entries(schema.shape).map(([name, field]) => [name, sample(field, name)]);
    return Object.fromEntries(fields.filter(([, value]) => value !== undefined));
  }
  if (schema instanceof z.ZodArray) return [sample(schema.element, 0)];
  if (schema instanceof z.ZodUnion) return sample(pick(schema.options));
  if (schema instanceof z.ZodPipe) return sample(schema.in);
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault)
    return pick([undefined, sample(schema.unwrap())]);
  if (schema instanceof z.ZodNullable) return pick([null, sample(schema.unwrap())]);
  if (schema instanceof z.ZodEnum) return pick(schema.options);
  if (schema instanceof z.ZodLiteral) return schema.value;
  if (schema instanceof z.ZodBoolean) return pick([true, false]);
  if (schema instanceof z.ZodNumber) return pick([1, 2, 30].filter(accepts));
  if (schema instanceof z.ZodUndefined) return undefined;
  if (schema._zod.def.type !== 'string')
    throw new Error(`No sample for ${schema._zod.def.type} at ${path}`);
  return isIdField(fieldOf(path)) ? pick(idsFor(fieldOf(path))) : texts.find(accepts);
}

/** Every place in a value that holds something, containers included. */
export function placesIn(value: unknown, path: Path = []): { path: Path; value: unknown }[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => {
    const here = [...path, Array.isArray(value) ? Number(key) : key];
    return [{ path: here, value: inner }, ...placesIn(inner, here)];
  });
}

export function withValueAt(input: unknown, [step, ...rest]: Path, value: unknown): unknown {
  if (step === undefined) return value;
  const copy = (Array.isArray(input) ? [...input] : { ...(input as object) }) as Record<
    string,
    unknown
  >;
  copy[step] = withValueAt(copy[step], rest, value);
  return copy;
}

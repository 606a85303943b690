import type { Language } from '../account/language';
import { formatDay } from '../time/format';
import { isRefusalCode, refusalCatalog, type RefusalCode } from './catalog';

/** `field` names the input at fault, when there is one. */
export type RefusalParams = Record<string, string | number>;

export interface RefusalData {
  code: RefusalCode;
  params: RefusalParams;
}

/** A rule's "no". It is data, so that either side can word it in the user's language. */
export class Refusal extends Error implements RefusalData {
  constructor(
    readonly code: RefusalCode,
    readonly params: RefusalParams = {},
  ) {
    super(code);
  }
}

export const refusalStatus = ({ code }: RefusalData): number => refusalCatalog[code].status;

export function refusalMessage({ code, params }: RefusalData, language: Language): string {
  return refusalCatalog[code][language].replace(
    /\{\{(\w+)(, day)?\}\}/g,
    (_, name: string, isDay?: string) => {
      const value = String(params[name] ?? '');
      return isDay ? formatDay(value, language, 'weekdayAndDate') : value;
    },
  );
}

interface SchemaIssue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[] | undefined;
}

/** Schemas use refusal codes as their messages; any other issue becomes `fieldInvalid`. */
export function issueRefusal({ message, path = [] }: SchemaIssue): Refusal {
  const field = path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.');
  return new Refusal(isRefusalCode(message) ? message : 'fieldInvalid', { field });
}

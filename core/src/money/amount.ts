import { z } from 'zod';

import { type DecimalMark, decimalMarkOf } from './decimalMark';

export const MAX_AMOUNT_CENTS = 9_999_999_999;
export const MAX_AMOUNT_LENGTH = 30;

export const amountCentsSchema = z
  .int('amountInvalid')
  .min(1, 'amountNotPositive')
  .max(MAX_AMOUNT_CENTS, 'amountTooLarge');

type AmountProblem =
  | 'amountRequired'
  | 'amountInvalid'
  | 'amountAmbiguous'
  | 'amountTooPrecise'
  | 'amountNotPositive'
  | 'amountTooLarge';

type ParsedAmount = { cents: number } | { problem: AmountProblem };

// Whole units, plain or in threes with one kind of separator, then the decimals.
const CONVENTIONS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}([, '’])\d{3}(?:\2\d{3})*)(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}([. '’])\d{3}(?:\2\d{3})*)(?:,(\d*))?$/,
};

// "$", "US$", "€", "EUR", "pesos" and the like, at either end.
const CURRENCY =
  '(?:(?:us|mx|ca?|au?|r) ?\\$|[$€£]|eur|euros?|usd|cad|mxn|pesos?|d[oó]l(?:lars?|ar|ares))';
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}(?![a-z])|${CURRENCY}$`, 'i');
/** In Spain 12,50 € is also written 12'50 and 12€50. A group of thousands has three digits. */
const HANDWRITTEN_DECIMALS = /^([\d. ]+)(?:['’´](\d\d?)|€(\d\d))$/;

function readAs(mark: DecimalMark, text: string): number | 'tooPrecise' | null {
  const match = /\d/.test(text) ? CONVENTIONS[mark].exec(text) : null;
  if (!match) return null;
  const [, units = '', , decimals = ''] = match;
  if (decimals.length > 2) return 'tooPrecise';
  return Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
}

/** Reads an amount as a person types it. The region's convention wins when both would do. */
export function parseAmount(typed: string, localeTag: string): ParsedAmount {
  if (typed.trim().length > MAX_AMOUNT_LENGTH) return { problem: 'amountInvalid' };
  const spaced = typed.replace(/\s+/g, ' ').trim();
  if (spaced === '') return { problem: 'amountRequired' };
  const text = spaced
    .replace(CURRENCY_AT_AN_END, '')
    .trim()
    .replace(HANDWRITTEN_DECIMALS, '$1,$2$3');
  if (/^[-−–] ?[$€]? ?[\d.,]/.test(text)) return { problem: 'amountNotPositive' };

  const mark = decimalMarkOf(localeTag);
  if (/^[1-9]\d{0,2}([.,])\d{3}$/.exec(text)?.[1] === mark) return { problem: 'amountAmbiguous' };

  const readings = [readAs(mark, text), readAs(mark === '.' ? ',' : '.', text)];
  const cents = readings.find((reading) => typeof reading === 'number');
  if (cents === undefined) {
    return { problem: readings.includes('tooPrecise') ? 'amountTooPrecise' : 'amountInvalid' };
  }
  if (cents === 0) return { problem: 'amountNotPositive' };
  return cents > MAX_AMOUNT_CENTS ? { problem: 'amountTooLarge' } : { cents };
}

/** A form's amount field: typed text in, cents out. */
export const typedAmountSchema = (localeTag: string) =>
  z.string().transform((typed, context) => {
    const parsed = parseAmount(typed, localeTag);
    if ('cents' in parsed) return parsed.cents;
    context.addIssue({ code: 'custom', message: parsed.problem });
    return z.NEVER;
  });

/** The text that an amount field starts with. `parseAmount` reads it back exactly. */
export const amountText = (cents: number, localeTag: string): string =>
  (cents / 100).toFixed(2).replace('.', decimalMarkOf(localeTag));

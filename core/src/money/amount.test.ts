import fc from 'fast-check';
import { expect, test } from 'vitest';

import { amountText, MAX_AMOUNT_CENTS, parseAmount } from './amount';
import { formatMoney, formatMoneyChange, formatPercentChange } from './format';

test.each([
  ['12,50 €', 'en-US', 1250],
  ["12'50", 'es-ES', 1250],
  ['1.200’5 €', 'es-ES', 120050],
  ["1'200", 'es-ES', 120000],
  ['12€50', 'es-ES', 1250],
  ['20 Euros', 'es-ES', 2000],
  ['30,05 US$', 'es-ES', 3005],
  ['MXN 1,200', 'es-MX', 120000],
  ['150 pesos', 'es-MX', 15000],
  ['£7', 'en-GB', 700],
  ['2 mil', 'es-MX', 'amountInvalid'],
  ['5k$', 'en-US', 'amountInvalid'],
  ['.5', 'en-US', 50],
  ['20.', 'en-US', 2000],
  ['1\u202f234,5', 'es-ES', 123450],
  ['1.234.567', 'en-US', 123456700],
  ["1'234.50", 'en-CH', 123450],
  ['1.234', 'en-ES', 123400],
  ['1,234', 'es-CA', 123400],
  ['1,234', 'es-AR', 'amountAmbiguous'],
  ['  ', 'en-US', 'amountRequired'],
  ['0.123', 'en-US', 'amountTooPrecise'],
  ['1234.567', 'en-US', 'amountTooPrecise'],
  ['1,23,456', 'en-US', 'amountInvalid'],
  ['1 234,567.00', 'en-US', 'amountInvalid'],
  ['1e3', 'en-US', 'amountInvalid'],
  ['$5€', 'en-US', 'amountInvalid'],
  ['$', 'en-US', 'amountInvalid'],
  ['-$5', 'en-US', 'amountNotPositive'],
  ['9'.repeat(25), 'en-US', 'amountTooLarge'],
])('%j in %s reads as %s', (typed, localeTag, expected) => {
  expect(Object.values(parseAmount(typed, localeTag))).toEqual([expected]);
});

test('what the app shows, it reads back', () => {
  const localeTags = fc.constantFrom('en-US', 'es-US', 'es-MX', 'es-ES', 'en-ES', 'es-CA', 'en-FR');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }), localeTags, (cents, tag) => {
      expect(parseAmount(amountText(cents, tag), tag)).toEqual({ cents });
      expect(parseAmount(formatMoney(cents, 'EUR', tag), tag)).toEqual({
        cents,
      });
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('money is shown with the decimal mark of the region', () => {
  expect(formatMoney(-123456, 'USD', 'en-US')).toBe('−$1,234.56');
  expect(formatMoneyChange(1250, 'EUR', 'es-ES')).toBe('+12,50\u00a0€');
  expect(formatMoney(1250, 'CAD', 'es-CA')).toContain('12.50');
});

test('a percent is cut short only past five digits', () => {
  expect([0, -100, 99_999, 100_000, -1e9].map(formatPercentChange)).toEqual([
    '0%',
    '−100%',
    '+99999%',
    '>+99999%',
    '<−99999%',
  ]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { merchantDisplayName, merchantKey } from './merchantName';

test.each([
  ['SQ *BLUE HERON COFFEE', 'Blue Heron Coffee Portland OR'],
  ['PENDING TST* MARLOW TAVERN', 'MARLOW TAVERN 0042 SAN MATEO CA'],
  ['POS DEBIT KROGER #0412 COLUMBUS OH', 'KROGER 88'],
  ['PURCHASE AUTHORIZED ON 03/14 SAFEWAY #1471', 'REFUND SAFEWAY STORE 0022'],
  ['COMPRA TARJ. 5540XXXX1021 MERCADONA-VALENCIA', 'Mercadona, S.A.'],
  ['PAGO CON TARJETA EN PANADERÍA LA ESPIGA', 'panaderia la espiga cdmx'],
  ['UBER *TRIP 8KD2L', 'UBER TRIP XYZ4A HELP.UBER.COM'],
  ['AMZN Mktp US*2K4LM81Z0', 'AMZN MKTP US*RT55Q Amzn.com/bill WA'],
  ["JOE'S DINER", 'JOE S DINER INC'],
  ['WAL-MART #12', 'WWW.WALMART.COM 800-555-0100'],
  ['NETFLIX.COM', 'PAYPAL *NETFLIX'],
  ['7-ELEVEN 33021', '7 ELEVEN #1 AUSTIN TX'],
])('%s and %s are one merchant', (first, second) => {
  expect(merchantKey(first)).toBe(merchantKey(second));
});

test.each([
  ['UBER *TRIP', 'UBER *EATS'],
  ['SQ *BLUE HERON', 'SQ *RED FOX'],
  ['HOTEL GRANADA', 'HOTEL SEVILLA'],
  ['UNIVERSITY OF TORONTO', 'UNIVERSITY OF OTTAWA'],
  ['ZELLE TO ANA', 'ZELLE TO LUIS'],
  ['寿司屋', '本屋'],
  ['0001', '0002'],
])('%s and %s are two merchants', (first, second) => {
  expect(merchantKey(first)).not.toBe(merchantKey(second));
});

test.each([
  ["SQ *JOE'S CAFÉ #12 AUSTIN TX", "Joe's Café"],
  ['TRADER JOE S #552', "Trader Joe's"],
  ['CVS/PHARMACY #08812', 'CVS Pharmacy'],
  ['ACADEMIA DE IDIOMAS SOL', 'Academia de Idiomas Sol'],
  ['PARK & RIDE 14', 'Park & Ride'],
  ['***', '***'],
])('%s is shown as %s', (descriptor, name) => {
  expect(merchantDisplayName(descriptor)).toBe(name);
});

test('any descriptor that is not blank has a key and a name', () => {
  const descriptors = fc.string({ unit: 'grapheme', maxLength: 300 }).filter((text) => text.trim());
  fc.assert(
    fc.property(
      descriptors,
      (text) => merchantKey(text) !== '' && merchantDisplayName(text) !== '',
    ),
    { seed: 1 },
  );
});

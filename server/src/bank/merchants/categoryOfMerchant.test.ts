import { describe, expect, test } from 'vitest';

import { categoryOfMerchant } from './categoryOfMerchant';

const RULES = {
  'a brand, however it is written': [
    ['TRADER JOE S #552', 'groceries'],
    ['PAGO MOVIL EN LIDL GIRONA', 'groceries'],
    ['COMPRA POR INTERNET EN AMAZON.ES', 'shopping'],
    ['MICROSOFT*XBOX', 'entertainment'],
    ['UNITED 0162345678901', 'travel'],
    ['CHICKFILA 0231', 'dining'],
    ['E.S. CEPSA LA RODA', 'transport'],
    ['FARMACIAS GUADALAJARA 1182', 'health'],
    ['HARBOR FREIGHT TOO', 'home'],
    ['DECATHLONALCOBENDAS', 'shopping'],
  ],
  "a chain's main business, unless a sideline is named": [
    ['SAFEWAY #1471', 'groceries'],
    ['SAFEWAY FUEL 1471', 'transport'],
    ['COSTCO WHSE #0144', 'shopping'],
    ['COSTCO GAS #0144', 'transport'],
  ],
  'a trade word over a brand that only starts the name': [
    ['TARGET PEST CONTROL', 'home'],
    ['SHELL BEACH DENTAL', 'health'],
  ],
  'a trade over the place that hosts it': [
    ['MERCY HOSPITAL PARKING', 'transport'],
    ['CAFETERÍA HOSPITAL DEL NORTE', 'dining'],
    ['STARBUCKS HOSPITAL DEL NORTE', 'dining'],
    ['HOSPITAL DEL NORTE', 'health'],
  ],
  'words cut short or run together': [
    ['OLD HARBOUR FAMILY RESTAU', 'dining'],
    ['HERMANOS GUTIERREZ FERRET', 'home'],
    ['GASOL. LA PAZ', 'transport'],
    ['LAKESIDEPHARMACY', 'health'],
  ],
  'the processor': [['TST* MARLOW', 'dining']],
  pay: [
    ['KROGER PAYROLL PPD', 'salary'],
    ['TRANSFERENCIA NÓMINA TALLERES SOL SL', 'salary'],
  ],
  'no guess': [
    ['ZELLE TO WENDY BAKER', null],
    ['BIZUM A ZARA LOPEZ', null],
    ['ATM WITHDRAWAL 7-ELEVEN', null],
    ['STATE FARM INSURANCE', null],
    ['QX HOLDINGS 4471', null],
    ['CURRENT OPERATIONS LLC', null],
    ['', null],
  ],
};

describe.each(Object.entries(RULES))('%s', (_rule, examples) => {
  test.each(examples)('%s is %s', (descriptor, category) => {
    expect(categoryOfMerchant(descriptor)).toBe(category);
  });
});

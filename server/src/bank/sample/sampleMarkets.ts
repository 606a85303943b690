// Invented statements. Shop names are common chains, so that the merchant lookup has work to do.

const NORTH_AMERICA = {
  /** Prices are written in dollars. */
  scale: 1,
  accounts: {
    checking: 'Everyday checking',
    savings: 'Savings',
    card: 'Credit card',
    foreign: 'Travel wallet',
  },
  salary: 'SAMPLE EMPLOYER PAYROLL',
  rent: 'SAMPLE PROPERTY MGMT RENT',
  power: 'CITY ELECTRIC UTILITY',
  phone: 'VERIZON WIRELESS',
  interest: 'INTEREST PAID',
  toSavings: 'ONLINE TRANSFER TO SAVINGS',
  fromChecking: 'ONLINE TRANSFER FROM CHECKING',
  cardPayment: 'CREDIT CARD AUTOPAY',
  cardPaid: 'PAYMENT THANK YOU',
  groceries: ['TRADER JOE S #552', 'SAFEWAY #1711', 'ALDI 64031'],
  coffee: 'STARBUCKS STORE 08812',
  dining: ['CHIPOTLE 1184', 'TST* SAMPLE STREET BISTRO'],
  fuel: 'SHELL OIL 5744',
  transit: 'METRO TRANSIT FARE',
  pharmacy: 'CVS/PHARMACY #0421',
  shop: 'TARGET 00021',
  unknown: ['SQ *QUILLON & DAUGHTERS', 'PP*HALVERN'],
};

export type Market = typeof NORTH_AMERICA;

const SPAIN: Market = {
  scale: 0.75,
  accounts: {
    checking: 'Cuenta corriente',
    savings: 'Cuenta de ahorro',
    card: 'Tarjeta de crédito',
    foreign: 'Cuenta de viaje',
  },
  salary: 'NOMINA EMPRESA DE EJEMPLO',
  rent: 'RECIBO ALQUILER VIVIENDA',
  power: 'RECIBO IBERDROLA',
  phone: 'RECIBO MOVISTAR',
  interest: 'ABONO DE INTERESES',
  toSavings: 'TRASPASO A CUENTA DE AHORRO',
  fromChecking: 'TRASPASO DESDE CUENTA CORRIENTE',
  cardPayment: 'LIQUIDACION TARJETA',
  cardPaid: 'PAGO RECIBIDO',
  groceries: ['COMPRA TARJ MERCADONA', 'COMPRA TARJ LIDL', 'COMPRA TARJ CARREFOUR'],
  coffee: 'COMPRA TARJ CAFETERIA LA PLAZA',
  dining: ['COMPRA TARJ TELEPIZZA', 'COMPRA TARJ RESTAURANTE EL EJEMPLO'],
  fuel: 'COMPRA TARJ REPSOL',
  transit: 'COMPRA TARJ RENFE',
  pharmacy: 'COMPRA TARJ FARMACIA CENTRAL',
  shop: 'COMPRA TARJ ZARA',
  unknown: ['COMPRA TARJ OLMEDA E HIJAS', 'SUMUP *HALVERN'],
};

const MEXICO: Market = {
  ...SPAIN,
  scale: 8,
  accounts: { ...SPAIN.accounts, checking: 'Cuenta de cheques' },
  rent: 'RENTA DEPARTAMENTO',
  power: 'CFE SUMINISTRADOR',
  phone: 'TELCEL',
  groceries: ['SORIANA 214', 'CHEDRAUI 088', 'OXXO CENTRO'],
  coffee: 'STARBUCKS REFORMA',
  dining: ['VIPS INSURGENTES', 'TAQUERIA EL EJEMPLO'],
  fuel: 'PEMEX 4471',
  transit: 'UBER TRIP',
  pharmacy: 'FARMACIAS GUADALAJARA',
  shop: 'LIVERPOOL POLANCO',
  unknown: ['CLIP MX*OLMEDA E HIJAS', 'MERPAGO*HALVERN'],
};

export const marketOf = (currency: string): Market =>
  currency === 'EUR' ? SPAIN : currency === 'MXN' ? MEXICO : NORTH_AMERICA;

import type { RefusalWordings } from '../refusals/wording';

export const billingRefusals = {
  noBillingProvider: {
    status: 409,
    en: 'This server has no billing provider, so Premium cannot be bought here.',
    es: 'Este servidor no tiene proveedor de pagos, así que aquí no se puede comprar Premium.',
  },
  receiptInvalid: {
    status: 400,
    en: 'The store did not recognise this purchase.',
    es: 'La tienda no reconoce esta compra.',
  },
  receiptTaken: {
    status: 409,
    en: 'This purchase belongs to another account. Sign in to that account to use it.',
    es: 'Esta compra pertenece a otra cuenta. Inicia sesión en esa cuenta para usarla.',
  },
} satisfies RefusalWordings;

import type { RefusalWordings } from '../refusals/wording';

export const bankRefusals = {
  bankNeedsPremium: {
    status: 403,
    en: 'Linking and syncing banks needs Premium.',
    es: 'Para vincular y sincronizar bancos necesitas Premium.',
  },
  bankRowsReadOnly: {
    status: 403,
    en: 'Imported transactions are read-only until you renew Premium.',
    es: 'Los movimientos importados son de solo lectura hasta que renueves Premium.',
  },
  notBankRow: {
    status: 409,
    en: 'This transaction did not come from a bank.',
    es: 'Este movimiento no viene de un banco.',
  },
  cannotMerge: {
    status: 409,
    en: 'Merge one of your entries with a visible bank transaction of the same type and currency.',
    es: 'Une uno de tus registros con un movimiento bancario visible del mismo tipo y moneda.',
  },
  billMatchChanged: {
    status: 409,
    en: 'The bank payment for this bill has changed. Check it again.',
    es: 'El pago bancario de esta factura cambió. Revísalo de nuevo.',
  },
  tooManyBankLinks: {
    status: 409,
    en: 'You can link up to {{limit}} banks. Unlink one first.',
    es: 'Puedes vincular hasta {{limit}} bancos. Desvincula uno primero.',
  },
  bankAccountStillLinked: {
    status: 409,
    en: 'Unlink the bank before removing its account.',
    es: 'Desvincula el banco antes de eliminar su cuenta.',
  },
  bankLoginFailed: {
    status: 409,
    en: 'The bank did not accept the sign-in. Try again.',
    es: 'El banco no aceptó el inicio de sesión. Inténtalo de nuevo.',
  },
  noBankProvider: {
    status: 409,
    en: 'This server has no bank provider.',
    es: 'Este servidor no tiene proveedor bancario.',
  },
  bankUnavailable: {
    status: 503,
    en: 'The bank provider cannot be reached. Try again later.',
    es: 'No se puede contactar con el proveedor bancario. Inténtalo más tarde.',
  },
} satisfies RefusalWordings;

import type { RefusalWordings } from '../refusals/wording';

export const moneyRefusals = {
  amountRequired: { status: 400, en: 'Enter an amount.', es: 'Escribe un importe.' },
  amountInvalid: {
    status: 400,
    en: 'Use only digits and a decimal mark, like 12.50 or 12,50.',
    es: 'Usa solo cifras y un separador decimal, como 12,50 o 12.50.',
  },
  amountAmbiguous: {
    status: 400,
    en: 'That could be thousands or decimals. Leave out the separator, or use two decimals.',
    es: 'Pueden ser miles o decimales. Quita el separador o usa dos decimales.',
  },
  amountTooPrecise: {
    status: 400,
    en: 'Use at most two decimals.',
    es: 'Usa como máximo dos decimales.',
  },
  amountNotPositive: {
    status: 400,
    en: 'The amount must be greater than 0.',
    es: 'El importe debe ser mayor que 0.',
  },
  amountTooLarge: {
    status: 400,
    en: 'The amount must be under 100 million.',
    es: 'El importe debe ser menor de 100 millones.',
  },
  moneyNoteTooLong: {
    status: 400,
    en: 'Keep the note to 200 characters.',
    es: 'La nota admite hasta 200 caracteres.',
  },
  categoryRequired: { status: 400, en: 'Choose a category.', es: 'Elige una categoría.' },
  categoryNotForExpenses: {
    status: 400,
    en: 'Choose an expense category.',
    es: 'Elige una categoría de gastos.',
  },
  categoryNameRequired: {
    status: 400,
    en: 'Give the category a name.',
    es: 'Ponle un nombre a la categoría.',
  },
  categoryNameTooLong: {
    status: 400,
    en: 'Keep the name to 30 characters.',
    es: 'El nombre admite hasta 30 caracteres.',
  },
  categoryNameTaken: {
    status: 409,
    en: 'There is already a category with that name here.',
    es: 'Ya hay una categoría con ese nombre aquí.',
  },
  categoryParentInvalid: {
    status: 400,
    en: 'A subcategory belongs under a main category of the same kind.',
    es: 'Una subcategoría va dentro de una categoría principal del mismo tipo.',
  },
  categoryInUse: {
    status: 409,
    en: 'This category is in use. Choose where its entries and bills should go.',
    es: 'Esta categoría está en uso. Elige adónde irán sus movimientos y facturas.',
  },
  categoryReplacementInvalid: {
    status: 400,
    en: 'Choose another category of the same kind.',
    es: 'Elige otra categoría del mismo tipo.',
  },
  lastCategory: {
    status: 409,
    en: 'Keep at least one expense category and one income category.',
    es: 'Conserva al menos una categoría de gastos y una de ingresos.',
  },
  tooManyCategories: {
    status: 409,
    en: 'You can have up to {{limit}} categories. Delete one to add another.',
    es: 'Puedes tener hasta {{limit}} categorías. Elimina una para añadir otra.',
  },
  notManualEntry: {
    status: 409,
    en: 'This came from your bank, so it cannot be changed this way.',
    es: 'Esto viene de tu banco y no se puede cambiar así.',
  },
  billNameRequired: {
    status: 400,
    en: 'Give the bill a name.',
    es: 'Ponle un nombre a la factura.',
  },
  billNameTooLong: {
    status: 400,
    en: 'Keep the name to 60 characters.',
    es: 'El nombre admite hasta 60 caracteres.',
  },
  dueDayMismatch: {
    status: 400,
    en: 'The due day does not match the first due date.',
    es: 'El día de pago no coincide con el primer vencimiento.',
  },
  firstDueTooFar: {
    status: 400,
    en: 'Choose a first due date within {{years}} years of today.',
    es: 'Elige un primer vencimiento a menos de {{years}} años de hoy.',
  },
  billTooFarAhead: {
    status: 400,
    en: 'A bill can be marked paid up to {{years}} years ahead.',
    es: 'Puedes marcar una factura como pagada hasta {{years}} años antes.',
  },
  reminderDaysInvalid: {
    status: 400,
    en: 'Choose a reminder from 0 to 30 days before.',
    es: 'Elige un aviso de 0 a 30 días antes.',
  },
  tooManyBills: {
    status: 409,
    en: 'You can have up to {{limit}} bills. Delete one to add another.',
    es: 'Puedes tener hasta {{limit}} facturas. Elimina una para añadir otra.',
  },
} satisfies RefusalWordings;

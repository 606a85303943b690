import { accountRefusals } from '../account/refusals';
import { bankRefusals } from '../bank/refusals';
import { billingRefusals } from '../billing/refusals';
import { companyRefusals } from '../companies/refusals';
import { moneyRefusals } from '../money/refusals';
import { routeRefusals } from '../route/refusals';
import { scheduleRefusals } from '../schedule/refusals';
import { generalRefusals } from './general';

export const refusalCatalog = {
  ...generalRefusals,
  ...accountRefusals,
  ...scheduleRefusals,
  ...routeRefusals,
  ...moneyRefusals,
  ...bankRefusals,
  ...billingRefusals,
  ...companyRefusals,
};

export type RefusalCode = keyof typeof refusalCatalog;

export const isRefusalCode = (code: string): code is RefusalCode =>
  Object.keys(refusalCatalog).includes(code);

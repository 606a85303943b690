import type { RefusalWordings } from '../refusals/wording';

export const billingRefusals = {} satisfies RefusalWordings;

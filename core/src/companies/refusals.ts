import type { RefusalWordings } from '../refusals/wording';

export const companyRefusals = {} satisfies RefusalWordings;

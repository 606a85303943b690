import type { RefusalWordings } from '../refusals/wording';

export const moneyRefusals = {} satisfies RefusalWordings;

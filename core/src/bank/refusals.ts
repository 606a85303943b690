import type { RefusalWordings } from '../refusals/wording';

export const bankRefusals = {} satisfies RefusalWordings;

import type { RefusalWordings } from '../refusals/wording';

export const scheduleRefusals = {} satisfies RefusalWordings;

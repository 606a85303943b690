import type { RefusalWordings } from '../refusals/wording';

export const routeRefusals = {} satisfies RefusalWordings;

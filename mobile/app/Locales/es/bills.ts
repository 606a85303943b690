import type { bills as en } from '../en/bills';

export const bills: typeof en = {};

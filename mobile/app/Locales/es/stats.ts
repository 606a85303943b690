import type { stats as en } from '../en/stats';

export const stats: typeof en = {};

import type { premium as en } from '../en/premium';

export const premium: typeof en = {};

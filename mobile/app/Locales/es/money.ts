import type { money as en } from '../en/money';

export const money: typeof en = {};

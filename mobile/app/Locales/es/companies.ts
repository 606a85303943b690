import type { companies as en } from '../en/companies';

export const companies: typeof en = {};

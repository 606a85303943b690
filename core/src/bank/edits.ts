import { paymentEdits } from './paymentEdits';
import { rowEdits } from './rowEdits';

export const bankEdits = [...rowEdits, ...paymentEdits] as const;

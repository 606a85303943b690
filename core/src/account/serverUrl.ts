import { z } from 'zod';

/** A server's address as people type it. Without a scheme it is HTTPS. */
export const serverUrlSchema = z
  .string()
  .trim()
  .max(200, 'serverUrlInvalid')
  .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, ''))
  .regex(/^https?:\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[\w.~/-]*)?$/i, 'serverUrlInvalid');

import { z } from 'zod';

const ADDRESS = /^(https?):\/\/([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[\w.~/-]*)?$/i;

const LOCAL_HOSTS = [
  /^([a-z][\w-]*|[\w.-]+\.local)$/i,
  /^((10|127)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  /^\[(::1|(f[cd][\da-f]{2}|fe80):[\da-f:]+)\]$/i,
];

/** Plain HTTP would show the password and the token to everyone on the way. */
function isSecureOrLocal(url: string): boolean {
  const [, scheme = '', host = ''] = ADDRESS.exec(url) ?? [];
  return scheme.toLowerCase() === 'https' || LOCAL_HOSTS.some((pattern) => pattern.test(host));
}

/** A server's address as people type it. Without a scheme it is HTTPS. */
export const serverUrlSchema = z
  .string()
  .trim()
  .max(200, 'serverUrlInvalid')
  .overwrite((typed) => (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, ''))
  .regex(ADDRESS, { error: 'serverUrlInvalid', abort: true })
  .refine(isSecureOrLocal, 'serverUrlInsecure');

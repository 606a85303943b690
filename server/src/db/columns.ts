import { bigint } from 'drizzle-orm/pg-core';

/** For cents, epoch milliseconds and counters, which all overflow 32 bits. */
export const int64 = () => bigint({ mode: 'number' });

import { serverUrlSchema } from '@planner/core/account/serverUrl';

/** Where sign-in starts. A phone's user can give another address. */
export const defaultServerUrl = (): string =>
  serverUrlSchema.safeParse(process.env.EXPO_PUBLIC_SERVER_URL).data ?? '';

export const CAN_CHOOSE_SERVER: boolean = true;

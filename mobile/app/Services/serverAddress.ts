/** Where sign-in starts. A phone's user can give another address. */
export const defaultServerUrl = (): string => String(process.env.EXPO_PUBLIC_SERVER_URL ?? '');

export const CAN_CHOOSE_SERVER: boolean = true;

/** The web build talks to the server that served it. */
export const defaultServerUrl = (): string => location.origin;

export const CAN_CHOOSE_SERVER: boolean = false;

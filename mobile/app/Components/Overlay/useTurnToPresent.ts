/** Whether a modal may show yet. Only iOS makes it wait. */
export const useTurnToPresent = (): boolean => true;

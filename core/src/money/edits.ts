export const moneyEdits = [] as const;

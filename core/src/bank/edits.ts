export const bankEdits = [] as const;

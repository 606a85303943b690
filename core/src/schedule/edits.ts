export const scheduleEdits = [] as const;

export const companyEdits = [] as const;

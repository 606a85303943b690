export const routeEdits = [] as const;

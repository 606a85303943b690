export const routeTables = {};

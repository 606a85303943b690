export const companyTables = {};

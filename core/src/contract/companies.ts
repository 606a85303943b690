export const companiesContract = {};

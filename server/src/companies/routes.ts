export const companiesRoutes = {};

export const pushRoutes = {};

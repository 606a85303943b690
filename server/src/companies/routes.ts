import { assignmentRoutes } from './assignments';
import { joiningRoutes } from './joining';
import { memberRoutes } from './members';

export const companiesRoutes = { ...joiningRoutes, ...memberRoutes, ...assignmentRoutes };

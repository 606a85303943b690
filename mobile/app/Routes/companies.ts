import type { Day } from '@planner/core/time/days';
import type { WallTime } from '@planner/core/time/wallClock';

import { screenRoute, type ScreenRoutes } from './screenRoute';

export type CompaniesParams = {
  CompanyAdmin: {
    companyId: string;
    view?: 'assignments' | 'schedule' | 'members';
    unit?: 'day' | 'week';
    date?: Day;
  };
  TeamAssignment: { id: string };
  /** `id` is the assignment to edit, and `copyOf` the one that a new one starts from. */
  AssignmentEditor:
    | { companyId?: string; memberId?: string; start?: WallTime; id?: string; copyOf?: string }
    | undefined;
  Unanswered: undefined;
  Updates: undefined;
};

export const companiesRoutes: ScreenRoutes<CompaniesParams> = {
  CompanyAdmin: screenRoute(
    'companies/:companyId',
    () => import('@Screens/CompanyAdmin/CompanyAdminScreen'),
  ),
  TeamAssignment: screenRoute(
    'assignments/:id',
    () => import('@Screens/TeamAssignment/TeamAssignmentScreen'),
  ),
  AssignmentEditor: screenRoute(
    'assign',
    () => import('@Screens/AssignmentEditor/AssignmentEditorScreen'),
  ),
  Unanswered: screenRoute('unanswered', () => import('@Screens/Unanswered/UnansweredScreen')),
  Updates: screenRoute('updates', () => import('@Screens/Updates/UpdatesScreen')),
};

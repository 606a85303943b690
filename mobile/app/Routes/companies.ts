import type { ScreenRoutes } from './screenRoute';

export type CompaniesParams = {
  CompanyAdmin: { companyId: string };
  AssignmentEditor: { companyId?: string } | undefined;
};

export const companiesRoutes: ScreenRoutes<CompaniesParams> = {};

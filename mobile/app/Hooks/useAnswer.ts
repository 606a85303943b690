import { showToast } from '@Components/toast';
import type { Answer, Assignment } from '@planner/core/companies/assignment';

import { useCompanyAction } from './useTeam';
import { useTranslation } from './useTranslation';

/** Sends the worker's answer to the version of an assignment that is on screen. */
export function useAnswer({ id, assignment: { companyName: company, version } }: Assignment) {
  const { t } = useTranslation();
  const act = useCompanyAction();
  return async (answer: Answer) => {
    await act('answer', { id, version, answer });
    showToast(t('companies.answer.sent', { company }));
  };
}

import { Refusal, refusalMessage } from '@planner/core/refusals/refusal';
import { ServerRefusal } from '@Services/apiClient';

import { currentLanguage, i18n } from './i18n';

/** Words anything that was thrown, in the user's language. */
export function errorMessage(error: unknown): string {
  if (error instanceof ServerRefusal) return error.message;
  if (error instanceof Refusal) return refusalMessage(error, currentLanguage());
  return i18n.t('common.unexpectedError');
}

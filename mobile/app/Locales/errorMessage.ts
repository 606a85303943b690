import { Refusal, refusalMessage } from '@planner/core/refusals/refusal';

import { currentLanguage, i18n } from './i18n';

/** Words anything that was thrown, in the user's language. */
export const errorMessage = (error: unknown): string =>
  error instanceof Refusal
    ? refusalMessage(error, currentLanguage())
    : i18n.t('common.unexpectedError');

import { readMonthStatement } from '@planner/core/money/monthStatement';
import { editContextOf } from '@planner/core/sync/edits';

import { signedIn } from '../http/procedures';
import { readRows } from '../sync/storedRows';

export const moneyRoutes = {
  report: signedIn.money.report.handler(({ input, context: { services, user } }) =>
    readRows(services.db, user.id, async (book) =>
      readMonthStatement(book, input.month, await editContextOf(book, services.now())),
    ),
  ),
};

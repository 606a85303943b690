import { z } from 'zod';

import { monthStatementSchema } from '../money/monthStatement';
import { monthSchema } from '../time/days';
import { route } from './route';

export const moneyContract = {
  report: route
    .route({
      method: 'GET',
      path: '/money/report',
      summary: 'Read a month’s totals, comparison and bills',
    })
    .input(z.object({ month: monthSchema }))
    .output(monthStatementSchema),
};

import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';

import { makePremium } from '../../billing/testing/makePremium';
import type { ApiUser } from '../../testing/apiUser';
import { answer, createCompany, visitAt } from './sampleCompany';

export const MARKER = 'zqxmarker';
export const PRIVATE_DAY = '2027-01-04';
/** The worker has a private activity from 14:00 to 15:00. */
export const PRIVATE_START = `${PRIVATE_DAY}T14:00`;
const AMOUNT_CENTS = 7_654_321;
const LATITUDE = 12.345678;

/**
 * Fills a worker's private activities, types, finances and another company's jobs with the marker.
 * `ids` are what a caller might try, and `secrets` whatever no one else may be sent.
 */
export async function plantPrivateLife(worker: ApiUser, otherAdmin: ApiUser) {
  const idOf = (name: string) => `${MARKER}-${name}`;
  const place = { address: MARKER, lat: LATITUDE, lng: 1 };
  const marked = { title: MARKER, notes: MARKER, typeId: idOf('type'), ...place };
  const type = { name: MARKER, color: '#123456', kind: 'visit' } as const;
  await worker.edit({ action: 'activityType.create', id: idOf('type'), fields: type });
  for (const [id, timing] of [
    [idOf('single'), timingAt(PRIVATE_START)],
    [idOf('series'), timingAt(`${PRIVATE_DAY}T07:00`, 30, { freq: 'daily' })],
  ] as const) {
    await worker.edit({ action: 'activity.create', id, fields: activityFields(timing, marked) });
  }
  await worker.edit({
    action: 'activity.updateOccurrence',
    id: idOf('series'),
    day: PRIVATE_DAY,
    changes: { title: { to: `${MARKER} once` } },
  });

  const entry = { type: 'expense', amountCents: AMOUNT_CENTS, date: PRIVATE_DAY } as const;
  await worker.edit({
    action: 'transaction.create',
    id: idOf('expense'),
    fields: { ...entry, categoryId: 'health', note: MARKER, accountId: null },
  });
  await makePremium(worker);
  await worker.api.bank.link({ id: idOf('bank'), grant: 'empty' });

  const other = await createCompany(otherAdmin, `${MARKER} company`);
  const memberId = await other.hire(worker);
  const job = await other.assign(
    memberId,
    visitAt(`${PRIVATE_DAY}T16:00`, { notes: MARKER, ...place }),
  );
  const declined = await other.assign(memberId, visitAt(`${PRIVATE_DAY}T18:00`));
  await answer(worker, declined, { type: 'decline', reason: MARKER });

  const foreignIds = [worker.userId, otherAdmin.userId, other.companyId, memberId, job, declined];
  return {
    typeId: idOf('type'),
    ids: [...['type', 'single', 'series', 'expense', 'bank'].map(idOf), ...foreignIds],
    secrets: [MARKER, String(AMOUNT_CENTS), String(LATITUDE), worker.email, ...foreignIds],
  };
}

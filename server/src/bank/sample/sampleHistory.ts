import { createHash } from 'node:crypto';

import type { SampleAccountId, SampleBankId, SampleStep } from '@planner/core/bank/sampleScript';
import {
  addDays,
  addMonths,
  type Day,
  dayOfMonth,
  firstDayOf,
  monthOf,
  weekdayOf,
} from '@planner/core/time/days';

import { type Market, marketOf } from './sampleMarkets';
import type { PutStep } from './sampleStore';

const MONTHS_OF_HISTORY = 5;
const DAYS_PENDING = 2;

/** The same number from 0 to 1 whenever it is asked, so every process tells the same history. */
const chance = (day: Day, what: string) =>
  createHash('sha1')
    .update(day + what)
    .digest()
    .readUInt32BE() /
  2 ** 32;

function daysFrom(first: Day, last: Day): Day[] {
  const days: Day[] = [];
  for (let day = first; day <= last; day = addDays(day, 1)) days.push(day);
  return days;
}

function rowsOn(day: Day, scale: number) {
  const rows: PutStep[] = [];
  const put = (
    account: SampleAccountId,
    what: string,
    description: string,
    dollars: number,
    hint?: string,
  ) => {
    const amountCents = Math.round(dollars * 100 * scale);
    rows.push({
      do: 'put',
      account,
      id: `${day}.${what}`,
      date: day,
      amountCents,
      description,
      hint,
    });
  };
  /** Buys on `odds` of days, for between `low` and `high`. */
  const maybeBuy = (
    account: SampleAccountId,
    what: string,
    shops: string | string[],
    odds: number,
    [low, high]: [number, number],
  ) => {
    if (chance(day, what) >= odds) return;
    const names = [shops].flat();
    const name = names[Math.floor(chance(day, `${what} shop`) * names.length)] ?? '';
    put(account, what, name, -(low + chance(day, `${what} price`) * (high - low)));
  };
  return { rows, put, maybeBuy };
}

function cardPurchases(day: Day, market: Market): PutStep[] {
  const { rows, put, maybeBuy } = rowsOn(day, market.scale);
  const isWeekend = weekdayOf(day) > 5;
  maybeBuy('card', 'groceries', market.groceries, isWeekend ? 0.6 : 0.15, [24, 118]);
  maybeBuy('card', 'coffee', market.coffee, isWeekend ? 0.1 : 0.35, [4, 8]);
  maybeBuy('card', 'dining', market.dining, isWeekend ? 0.4 : 0.08, [14, 62]);
  maybeBuy('card', 'fuel', market.fuel, 0.08, [32, 58]);
  maybeBuy('card', 'pharmacy', market.pharmacy, 0.05, [8, 41]);
  maybeBuy('card', 'unknown', market.unknown, 0.04, [12, 75]);
  if (dayOfMonth(day) === 6) put('card', 'shop', market.shop, -(70 + chance(day, 'shop') * 90));
  if (dayOfMonth(day) === 9) put('card', 'streaming', 'NETFLIX.COM', -15.49);
  // Two real purchases that differ only by id.
  if (weekdayOf(day) === 3)
    for (const trip of ['out', 'back']) put('card', trip, market.transit, -2.9);
  return rows;
}

/** A card purchase is pending first. A meal posts under a new id, with a tip. */
function posting(pending: PutStep): SampleStep[] {
  if (!pending.id.endsWith('dining')) return [pending];
  const { account, id, amountCents, date } = pending;
  const tipped = {
    id: `${id}.posted`,
    amountCents: Math.round(amountCents * 1.15),
    date: addDays(date, 1),
  };
  return [
    { do: 'remove', account, id },
    { ...pending, ...tipped, pendingId: id },
  ];
}

function everydaySteps(day: Day, market: Market): SampleStep[] {
  const { rows, put } = rowsOn(day, market.scale);
  const date = dayOfMonth(day);
  const statementDollars = () => {
    const first = firstDayOf(addMonths(monthOf(day), -1));
    const days = daysFrom(first, addDays(firstDayOf(monthOf(day)), -1));
    const purchases = days.flatMap((one) => cardPurchases(one, market));
    return -purchases.reduce((sum, { amountCents }) => sum + amountCents, 0) / 100 / market.scale;
  };
  if (date === 1 || date === 15) put('checking', 'salary', market.salary, 1840, 'salary');
  if (date === 2) put('checking', 'rent', market.rent, -1450, 'home');
  if (date === 3) put('checking', 'save', market.toSavings, -300);
  if (date === 4) put('savings', 'save', market.fromChecking, 300);
  if (date === 11)
    put('checking', 'power', market.power, -(68 + chance(day, 'power') * 40), 'utilities');
  if (date === 17) put('checking', 'phone', market.phone, -55);
  if (date === 18 && chance(day, 'refund') < 0.6) put('card', 'refund', market.shop, 24.99);
  if (date === 20) put('checking', 'card', market.cardPayment, -statementDollars());
  if (date === 22) put('card', 'card', market.cardPaid, statementDollars());
  if (date === 28)
    put('savings', 'interest', market.interest, 14 + chance(day, 'interest') * 3, 'otherIncome');
  return [
    ...rows,
    ...cardPurchases(addDays(day, -DAYS_PENDING), market).flatMap(posting),
    ...cardPurchases(day, market).map((row) => ({ ...row, isPending: true })),
  ];
}

function travelSteps(day: Day): SampleStep[] {
  const { rows, maybeBuy } = rowsOn(day, 1);
  maybeBuy('foreign', 'hotel', 'HOTEL SAMPLE PLAZA', 0.02, [90, 180]);
  maybeBuy('foreign', 'meal', ['PIZZERIA SAMPLE', 'MCDONALDS 2231'], 0.08, [9, 34]);
  return rows;
}

/** What a sample bank did after `through`, up to and including `today`. */
export function historySteps(
  bankId: SampleBankId,
  currency: string,
  through: Day | null,
  today: Day,
): SampleStep[] {
  if (bankId === 'empty') return [];
  const first = through
    ? addDays(through, 1)
    : firstDayOf(addMonths(monthOf(today), -MONTHS_OF_HISTORY));
  return daysFrom(first, today).flatMap((day) =>
    bankId === 'travel' ? travelSteps(day) : everydaySteps(day, marketOf(currency)),
  );
}

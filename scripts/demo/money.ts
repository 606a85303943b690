import type { Language } from '@planner/core/account/language';
import type { BillFields } from '@planner/core/money/billFields';
import {
  addDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  monthOf,
  monthsBetween,
} from '@planner/core/time/days';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Demo, DemoStep } from './demo';

type Words = Record<Language, string>;

const MONTHS_BACK = 5;

/** What is paid in cash, beside whatever the sample bank brings: how often a month, and how much. */
const HABITS = [
  {
    en: 'Farmers’ market',
    es: 'Mercado',
    categoryId: 'groceries',
    times: [2, 4],
    dollars: [18, 46],
  },
  {
    en: 'Corner café',
    es: 'Café de la esquina',
    categoryId: 'coffee',
    times: [3, 7],
    dollars: [3, 7],
  },
  { en: 'Taco stand', es: 'Taquería', categoryId: 'dining', times: [1, 3], dollars: [9, 22] },
  {
    en: 'Parking',
    es: 'Estacionamiento',
    categoryId: 'transport',
    times: [1, 3],
    dollars: [4, 14],
  },
  { en: 'Cinema', es: 'Cine', categoryId: 'entertainment', times: [0, 2], dollars: [12, 30] },
  {
    en: 'Tutoring',
    es: 'Clases particulares',
    categoryId: 'otherIncome',
    times: [2, 4],
    dollars: [90, 140],
  },
] as const;

const ONE_OFFS = [
  { en: 'Dentist', es: 'Dentista', categoryId: 'health', daysAgo: 0, amountCents: 12_000 },
  {
    en: 'Weekend by the lake',
    es: 'Fin de semana en el lago',
    categoryId: 'travel',
    daysAgo: 33,
    amountCents: 26_400,
  },
  {
    en: 'Evening course',
    es: 'Curso nocturno',
    categoryId: 'education',
    daysAgo: 80,
    amountCents: 18_000,
  },
];

async function addEntries({ user, today, locale }: Demo) {
  const generator = xoroshiro128plus(4);
  const between = (min: number, max: number) => uniformInt(generator, min, max);
  let count = 0;
  const add = (what: Words & { categoryId: string }, date: string, amountCents: number) =>
    user.edit({
      action: 'transaction.create',
      id: `sample-entry-${count++}`,
      fields: {
        type: what.categoryId === 'otherIncome' ? 'income' : 'expense',
        amountCents,
        date,
        categoryId: what.categoryId,
        note: what[locale],
        accountId: null,
      },
    });

  const fields = { name: locale === 'es' ? 'Café' : 'Coffee', parentId: 'food' };
  await user.edit({ action: 'category.create', id: 'coffee', kind: 'expense', fields });
  for (const month of monthsBetween(addMonths(monthOf(today), -MONTHS_BACK), monthOf(today))) {
    for (const { times, dollars, ...habit } of HABITS) {
      for (let left = between(times[0], times[1]); left > 0; left--) {
        // Each habit starts early, so that the month has entries whatever today's date is.
        const date = dayInMonth(month, left === 1 ? between(1, 4) : between(5, 31));
        if (date <= today) await add(habit, date, between(dollars[0] * 4, dollars[1] * 4) * 25);
      }
    }
  }
  for (const once of ONE_OFFS) await add(once, addDays(today, -once.daysAgo), once.amountCents);
}

const BILLS: (Words &
  Pick<BillFields, 'amountCents' | 'categoryId' | 'repeat'> & { inDays: number })[] = [
  {
    en: 'Gym',
    es: 'Gimnasio',
    amountCents: 3_500,
    categoryId: 'health',
    repeat: 'monthly',
    inDays: -3,
  },
  {
    en: 'Internet',
    es: 'Internet',
    amountCents: 4_999,
    categoryId: 'utilities',
    repeat: 'monthly',
    inDays: 2,
  },
  {
    en: 'Car insurance',
    es: 'Seguro del auto',
    amountCents: 64_000,
    categoryId: 'transport',
    repeat: 'yearly',
    inDays: 45,
  },
];

async function addBills({ user, today, locale }: Demo) {
  for (const [index, bill] of BILLS.entries()) {
    const { amountCents, categoryId, repeat } = bill;
    const billId = `sample-bill-${index}`;
    const next = addDays(today, bill.inDays);
    const dueDay = dayOfMonth(next);
    const firstMonth = addMonths(monthOf(next), repeat === 'monthly' ? -MONTHS_BACK : 0);
    const firstDueDate = dayInMonth(firstMonth, dueDay);
    const fields = {
      name: bill[locale],
      amountCents,
      categoryId,
      repeat,
      dueDay,
      firstDueDate,
      reminderDays: 3,
    };
    await user.edit({ action: 'bill.create', id: billId, fields });
    for (const month of monthsBetween(firstMonth, monthOf(next))) {
      const expense = { id: `${billId}-${month}`, amountCents, date: dayInMonth(month, dueDay) };
      if (expense.date < today)
        await user.edit({ action: 'bill.markPaid', billId, month, expense });
    }
  }
}

export const fillMoney: DemoStep = async (demo) => {
  await addEntries(demo);
  await addBills(demo);
};

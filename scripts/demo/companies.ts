import type { AssignmentFields } from '@planner/core/companies/assignment';
import type { Role } from '@planner/core/companies/membership';
import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import { addDays } from '@planner/core/time/days';

import {
  answer,
  createCompany,
  slotAt,
  visitAt,
} from '../../server/src/companies/testing/sampleCompany';
import type { Demo, DemoStep } from './demo';

const TEAM: [name: string, role: Role, dailyErrand: string][] = [
  ['Bea Sample', 'employee', '08:00'],
  ['Cruz Sample', 'employee', '12:30'],
  ['Dani Sample', 'subcontractor', '16:00'],
  ['Eli Sample', 'employee', '13:00'],
];

const WORDS = {
  en: {
    agency: 'Sample Home Care',
    own: 'Sample Cleaning Co',
    street: 'Example Street',
    notes: 'Ring twice. The key is with the neighbour.',
    errand: 'School run',
    reason: 'Sick',
  },
  es: {
    agency: 'Cuidados de Ejemplo',
    own: 'Limpiezas de Ejemplo',
    street: 'Calle Ejemplo',
    notes: 'Toca dos veces. La llave la tiene la vecina.',
    errand: 'Llevar al colegio',
    reason: 'Tengo fiebre',
  },
};

function helpersFor({ user, signUp, today, timeZone, locale }: Demo) {
  const words = WORDS[locale];
  const slotOn = (days: number, time: string, minutes = 60) =>
    slotAt(`${addDays(today, days)}T${time}`, minutes, timeZone);
  return {
    words,
    slotOn,
    job(days: number, time: string, minutes?: number, kind: AssignmentFields['kind'] = 'visit') {
      const slot = slotOn(days, time, minutes);
      const address = `${40 + days * 3 + Number(time.slice(0, 2))} ${words.street}`;
      return visitAt(slot.start, { kind, slot, address, notes: words.notes });
    },
    person: (displayName: string) =>
      signUp({ displayName, email: `${displayName.split(' ')[0]}.${user.email}` }),
  };
}

/** The user works for an agency, in the afternoons that the schedule leaves free. */
async function fillAsWorker(demo: Demo) {
  const { words, job, person } = helpersFor(demo);
  const agency = await createCompany(await person('Agency Sample'), words.agency);
  const memberId = await agency.hire(demo.user, 'subcontractor');
  for (const days of [-3, -1, 0, 2]) {
    await answer(demo.user, await agency.assign(memberId, job(days, '14:30')), { type: 'accept' });
  }
  await agency.assign(memberId, job(1, '15:00', 90));
  await agency.assign(memberId, job(3, '16:00', 60, 'service'));
}

/** The user also runs a small team, with an assignment in each state. */
async function fillAsAdmin(demo: Demo) {
  const { words, job, slotOn, person } = helpersFor(demo);
  const company = await createCompany(demo.user, words.own);
  for (const [place, [name, role, errandTime]] of TEAM.entries()) {
    const member = await person(name);
    const memberId = await company.hire(member, role);
    const timing = timingAt(`${demo.today}T${errandTime}`, 60, { freq: 'daily' }, demo.timeZone);
    const fields = activityFields(timing, { title: words.errand, typeId: 'personal' });
    await member.edit({ action: 'activity.create', id: 'errand', fields });

    for (const days of [0, 1, 2]) {
      const morning = job(days, place % 2 ? '09:00' : '10:00', 120, 'service');
      await answer(member, await company.assign(memberId, morning), { type: 'accept' });
    }
    const id = await company.assign(memberId, job(1, '14:00'));
    if (place === 0) await answer(member, id, { type: 'propose', slot: slotOn(1, '16:00') });
    if (place === 1) await answer(member, id, { type: 'decline', reason: words.reason });
  }
}

export const fillCompanies: DemoStep = async (demo) => {
  await fillAsAdmin(demo);
  await fillAsWorker(demo);
  // They stay listed under Updates, but the first open is not met with a pile of them.
  const ids = (await demo.user.rows('notifications')).map(({ id }) => id);
  await demo.user.edit({ action: 'notification.markShown', ids });
};

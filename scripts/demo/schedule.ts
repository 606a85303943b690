import type { ActivityFields } from '@planner/core/schedule/activity';
import { TYPE_COLORS } from '@planner/core/schedule/defaultTypes';
import { occurrencesIn } from '@planner/core/schedule/occurrences';
import { activityFields, timingAt } from '@planner/core/schedule/testing/rows';
import type { Rule } from '@planner/core/schedule/timing';
import { addDays } from '@planner/core/time/days';
import { startOfDay } from '@planner/core/time/zones';

import type { DemoStep } from './demo';

const HISTORY_DAYS = 35;

type Plan = [title: [en: string, es: string], typeId: string, time: string, minutes: number];

// No two plans share an hour on any weekday, and 14:00 to 17:30 is left for assignments.
const SERIES: [Plan, weekdays: number[], interval?: number][] = [
  [
    [['Morning run', 'Salir a correr'], 'sport', '07:00', 45],
    [1, 3, 6],
  ],
  [
    [['Team check-in', 'Reunión de equipo'], 'work', '08:30', 30],
    [1, 2, 3, 4, 5],
  ],
  [[['Weekly report', 'Informe semanal'], 'work', '13:00', 60], [5]],
  [
    [['Spanish class', 'Clase de inglés'], 'study', '18:00', 90],
    [2, 4],
  ],
  [[['Book club', 'Club de lectura'], 'personal', '18:30', 60], [3], 2],
  [[['Family lunch', 'Comida familiar'], 'personal', '13:00', 60], [7]],
];

const SINGLES: [Plan, daysFromToday: number[]][] = [
  [
    [['Paperwork', 'Papeleo'], 'work', '09:15', 150],
    [-12, -8, -6, -2, 2, 5, 9],
  ],
  [
    [['First-aid course', 'Curso de primeros auxilios'], 'study', '09:30', 180],
    [-4, 4, 11],
  ],
  [[['Dentist', 'Dentista'], 'personal', '12:00', 45], [2]],
  [
    [['Dinner with friends', 'Cena con amigos'], 'personal', '20:00', 120],
    [-5, 3],
  ],
  [[['Night shift', 'Turno de noche'], 'work', '22:00', 480], [6]],
];

const VISITS: [Plan, address: string, lat: number, lng: number][] = [
  [
    [['Home visit', 'Visita a domicilio'], 'visit', '09:15', 60],
    '12 Sample Street, New York',
    40.7336,
    -74.0027,
  ],
  [
    [['Pharmacy pickup', 'Recogida en la farmacia'], 'visit', '10:45', 30],
    '340 Example Avenue, New York',
    40.7484,
    -73.9857,
  ],
  [
    [['Follow-up visit', 'Visita de seguimiento'], 'visit', '11:45', 60],
    '8 Demo Place, New York',
    40.7736,
    -73.9566,
  ],
];
const VISIT_DAYS = [-7, -3, -1, 0, 1, 7];

export const fillSchedule: DemoStep = async ({ user, today, timeZone, locale }) => {
  const inLanguage = ([en, es]: Plan[0]) => (locale === 'es' ? es : en);
  let count = 0;
  function add(
    [title, typeId, time, minutes]: Plan,
    days: number,
    rule: Partial<Rule> = {},
    place: Partial<ActivityFields> = {},
  ) {
    const timing = timingAt(`${addDays(today, days)}T${time}`, minutes, rule, timeZone);
    const fields = activityFields(timing, { title: inLanguage(title), typeId, ...place });
    return user.edit({ action: 'activity.create', id: `demo-${++count}`, fields });
  }

  const sport = {
    name: inLanguage(['Sport', 'Deporte']),
    color: TYPE_COLORS.cyan,
    kind: 'general',
  } as const;
  await user.edit({ action: 'activityType.create', id: 'sport', fields: sport });
  for (const [plan, weekdays, interval = 1] of SERIES) {
    await add(plan, -HISTORY_DAYS, { freq: 'weekly', weekdays, interval });
  }
  for (const [plan, days] of SINGLES) for (const day of days) await add(plan, day);
  for (const [plan, address, lat, lng] of VISITS) {
    for (const day of VISIT_DAYS) await add(plan, day, {}, { address, lat, lng });
  }

  const rows = { activities: await user.rows('activities'), marks: [] };
  const now = Date.now();
  const past = occurrencesIn(rows, {
    from: startOfDay(addDays(today, -HISTORY_DAYS), timeZone),
    to: now,
  });
  for (const [index, { activity, day, end }] of past.entries()) {
    const wasMissed = index % 7 === 3;
    if (end < now && !wasMissed)
      await user.edit({ action: 'activity.markDone', id: activity.id, day, done: true });
  }
};

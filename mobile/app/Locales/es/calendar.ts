import type { calendar as en } from '../en/calendar';

export const calendar: typeof en = {
  view: 'Vista',
  units: { day: 'Día', week: 'Semana', month: 'Mes', year: 'Año' },
  previous: {
    day: 'Día anterior',
    week: 'Semana anterior',
    month: 'Mes anterior',
    year: 'Año anterior',
  },
  next: {
    day: 'Día siguiente',
    week: 'Semana siguiente',
    month: 'Mes siguiente',
    year: 'Año siguiente',
  },
  near: {
    week: { last: 'La semana pasada', this: 'Esta semana', next: 'La próxima semana' },
    month: { last: 'El mes pasado', this: 'Este mes', next: 'El próximo mes' },
    year: { last: 'El año pasado', this: 'Este año', next: 'El próximo año' },
  },
  goToToday: 'Ir a hoy, {{day}}',
  counts: 'Previstas: {{planned}}, hechas: {{done}}',
  activities_one: '{{count}} actividad',
  activities_other: '{{count}} actividades',
  addOn: 'Añadir una actividad el {{day}}',
  newActivity: 'Nueva actividad',
  filter: 'Filtrar',
  all: 'Todo',
  empty: 'Aún no hay actividades: toca + para añadir una.',
  nothingPasses: 'Nada coincide con el filtro. Elige Todo para verlo todo.',
  arriving: 'Cargando estas fechas…',
  taken: 'Ocupado',
  clashes: 'Coincide con otra actividad',
  hasClash: 'Hay un conflicto de horario',
  clashHint:
    'Algunas actividades de este día coinciden. Abre una para moverla o responder a la empresa.',
};

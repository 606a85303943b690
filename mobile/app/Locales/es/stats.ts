import type { stats as en } from '../en/stats';

export const stats: typeof en = {
  title: 'Estadísticas',
  period: 'Periodo',
  completed: 'Completadas',
  planned: 'Previstas',
  completedOf: '{{completed}} de {{planned}}',
  hoursByType: 'Horas por tipo',
  inAll: 'en total',
  empty: {
    title: 'No hay nada previsto en este periodo',
    hint: 'Elige otro periodo o añade actividades a tu calendario.',
  },
};

import type { reminders as en } from '../en/reminders';

export const reminders: typeof en = {
  title: 'Recordatorios',
  billDue: 'Vence el {{date}}',
  refillTitle: 'Sigue recibiendo tus recordatorios',
  refillBody: 'Abre la app para que programe los siguientes.',
  notifications: 'Notificaciones',
  status: {
    granted: 'Activadas, para actividades y facturas',
    notAsked: 'Activa los recordatorios de actividades y facturas',
    unsupported: 'Este navegador no puede mostrar recordatorios',
  },
  deniedTitle: 'Las notificaciones están desactivadas',
  denied: 'No recibirás recordatorios de actividades ni de facturas.',
  deniedInBrowser:
    'Para recibir recordatorios, permite las notificaciones de este sitio en los ajustes del navegador.',
  openSettings: 'Abrir ajustes del sistema',
  exactAlarms: 'Permitir alarmas exactas',
  exactAlarmsHint: 'Sin ellas, los recordatorios pueden llegar tarde',
  battery: 'Optimización de batería',
  batteryHint: 'Desactívala para esta app y no te perderás ningún recordatorio',
};

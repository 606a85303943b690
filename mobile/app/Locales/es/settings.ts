import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  preferences: 'Preferencias',
  organise: 'Organizar',
  account: 'Cuenta',
  types: 'Tipos de actividad',
  typesHint: 'Nombres y colores',
  categories: 'Categorías',
  categoriesHint: 'Para gastos e ingresos',
  premium: 'Premium',
  premiumUntil: 'Activo hasta el {{date}}',
  premiumHint: 'Vincula tus bancos y tarjetas',
  accounts: 'Cuentas',
  accountsHint: 'Bancos vinculados y saldos',
  sync: 'Sincronización',
  currencyQuestion: '¿Cambiar tu moneda a {{to}}?',
  currencyMessage:
    'Tus movimientos manuales y facturas en {{from}} pasarán a figurar en {{to}}. Los importes no se convierten y los movimientos bancarios conservan su moneda.',
  currencyConfirm: 'Cambiar moneda',
  zoneDiffers: 'Este dispositivo está en {{zone}}, pero las horas se muestran en otra zona.',
  useDeviceZone: 'Usar la zona del dispositivo',
  signOut: 'Cerrar sesión',
  signOutQuestion: '¿Cerrar sesión?',
  signOutClears: 'Tus datos y recordatorios se quitan de este dispositivo. Siguen en tu cuenta.',
  signOutUnsent_one: '{{count}} cambio no ha llegado al servidor y se perderá.',
  signOutUnsent_other: '{{count}} cambios no han llegado al servidor y se perderán.',
  signOutAnyway: 'Cerrar sesión de todos modos',
};

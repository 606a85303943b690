import type { sync as en } from '../en/sync';

export const sync: typeof en = {
  title: 'Requiere atención',
  firstSync: 'Obteniendo tu calendario y tu dinero…',
  waitingForServer: 'Esperando al servidor',
  startFailed: {
    title: 'La app no pudo iniciarse',
    hint: 'Comprueba que el dispositivo tenga espacio libre y deje que la app lo use.',
  },
  status: {
    upToDate: 'Todo está guardado',
    offline: 'Sin conexión',
    stalled: 'Sin sincronizar',
    unsent_one: '{{count}} cambio sin enviar',
    unsent_other: '{{count}} cambios sin enviar',
    refused_one: '{{count}} requiere atención',
    refused_other: '{{count}} requieren atención',
    fetching: 'Cargando historial, faltan {{rows}}',
  },
  storage: {
    full: {
      title: 'Almacenamiento lleno',
      message:
        'Este dispositivo no tiene espacio para todos tus datos. Libera espacio. Los cambios sin enviar se conservan.',
    },
    damaged: {
      title: 'Había datos dañados',
      message:
        'No se pudo leer parte de lo guardado en este dispositivo. Los datos de tu cuenta se descargan de nuevo del servidor.',
    },
  },
  keptOnDevice:
    'Puedes seguir trabajando. Los cambios se guardan en este dispositivo y se envían cuando el servidor responda.',
  syncNow: 'Sincronizar ahora',
  empty: {
    title: 'Nada requiere atención',
    hint: 'Si el servidor rechaza un cambio que hiciste sin conexión, te espera aquí.',
  },
  refusedIntro:
    'El servidor rechazó estos cambios, así que no están en tu calendario ni en tus totales.',
  waitingToSend: 'Pendientes de envío',
  dependents_one: '{{count}} cambio posterior depende de este.',
  dependents_other: '{{count}} cambios posteriores dependen de este.',
  fix: 'Corregir',
  keepMine: 'Conservar el mío',
  discard: 'Descartar',
  discardQuestion: '¿Descartar este cambio?',
  discardAlone: 'No se guardará en ningún sitio.',
  discardWith_one: 'También se descarta {{count}} cambio posterior que depende de él.',
  discardWith_other: 'También se descartan {{count}} cambios posteriores que dependen de él.',
  queuedAgain: 'El cambio se guardó y se está enviando.',
  subjects: {
    activity: 'Actividad',
    activityType: 'Tipo de actividad',
    transaction: 'Movimiento',
    category: 'Categoría',
    bill: 'Factura',
    profile: 'Ajustes',
    place: 'Dirección',
    other: 'Registro',
  },
  verbs: {
    done: 'Marcada como hecha',
    notDone: 'Marcada como no hecha',
    create: 'Creación',
    delete: 'Eliminación',
    change: 'Cambio',
  },
};

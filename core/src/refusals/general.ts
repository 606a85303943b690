import type { RefusalWordings } from './wording';

export const generalRefusals = {
  fieldInvalid: { status: 400, en: 'Check this value.', es: 'Revisa este valor.' },
  requestUnreadable: {
    status: 400,
    en: 'The request could not be read.',
    es: 'No se pudo leer la solicitud.',
  },
  textTooLong: { status: 400, en: 'This text is too long.', es: 'Este texto es demasiado largo.' },
  textUnstorable: {
    status: 400,
    en: 'This text has a hidden character that cannot be saved. Type it again.',
    es: 'Este texto tiene un carácter oculto que no se puede guardar. Escríbelo de nuevo.',
  },
  dateInvalid: { status: 400, en: 'Enter a real date.', es: 'Escribe una fecha válida.' },
  dateOutOfRange: {
    status: 400,
    en: 'Choose a date between 1900 and 2199.',
    es: 'Elige una fecha entre 1900 y 2199.',
  },
  timeZoneUnknown: {
    status: 400,
    en: 'That time zone is not known.',
    es: 'No se reconoce esa zona horaria.',
  },
  notFound: { status: 404, en: 'This no longer exists.', es: 'Esto ya no existe.' },
  alreadyExists: { status: 409, en: 'This already exists.', es: 'Esto ya existe.' },
  changedElsewhere: {
    status: 409,
    en: 'This was changed on another device.',
    es: 'Esto se cambió en otro dispositivo.',
  },
  keyReused: {
    status: 409,
    en: 'That request key was already used for something else.',
    es: 'Esa clave de solicitud ya se usó para otra cosa.',
  },
  accountFull: {
    status: 409,
    en: 'The account has reached its limit of {{limit}} records. Delete some to add more.',
    es: 'La cuenta alcanzó su límite de {{limit}} registros. Elimina algunos para añadir más.',
  },
  requestTooLarge: {
    status: 413,
    en: 'The request is too large.',
    es: 'La solicitud es demasiado grande.',
  },
  tooManyRequests: {
    status: 429,
    en: 'Too many requests. Wait a minute and try again.',
    es: 'Demasiadas solicitudes. Espera un minuto e inténtalo de nuevo.',
  },
  tooManyAttempts: {
    status: 429,
    en: 'Too many attempts. Try again in {{minutes}} min.',
    es: 'Demasiados intentos. Inténtalo de nuevo en {{minutes}} min.',
  },
  serverFault: {
    status: 500,
    en: 'Something went wrong on the server. Try again.',
    es: 'Algo falló en el servidor. Inténtalo de nuevo.',
  },
  serverUnavailable: {
    status: 503,
    en: 'The server is not available right now. Try again soon.',
    es: 'El servidor no está disponible ahora. Inténtalo de nuevo en un rato.',
  },
  needsConnection: { status: 503, en: 'Needs a connection', es: 'Necesita conexión' },
  timedOut: {
    status: 503,
    en: 'The server took too long to answer. Try again.',
    es: 'El servidor tardó demasiado en responder. Inténtalo de nuevo.',
  },
  deviceStorageFailed: {
    status: 503,
    en: 'This device could not save the change. Free some storage and try again.',
    es: 'Este dispositivo no pudo guardar el cambio. Libera espacio e inténtalo de nuevo.',
  },
} satisfies RefusalWordings;

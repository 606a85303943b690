import type { RefusalWordings } from '../refusals/wording';

export const scheduleRefusals = {
  timeInvalid: {
    status: 400,
    en: 'Enter a real date and time.',
    es: 'Escribe una fecha y una hora válidas.',
  },
  titleRequired: { status: 400, en: 'Enter a title.', es: 'Escribe un título.' },
  titleTooLong: {
    status: 400,
    en: 'Use at most 80 characters for the title.',
    es: 'Usa como máximo 80 caracteres en el título.',
  },
  addressTooLong: {
    status: 400,
    en: 'Use at most 200 characters for the address.',
    es: 'Usa como máximo 200 caracteres en la dirección.',
  },
  notesTooLong: {
    status: 400,
    en: 'Use at most 2,000 characters for the notes.',
    es: 'Usa como máximo 2000 caracteres en las notas.',
  },
  reminderOutOfRange: {
    status: 400,
    en: 'A reminder can be up to 7 days before.',
    es: 'El recordatorio puede ser hasta 7 días antes.',
  },
  endBeforeStart: {
    status: 400,
    en: 'The end must be after the start.',
    es: 'El final debe ser posterior al inicio.',
  },
  durationTooShort: {
    status: 400,
    en: 'An activity lasts at least 5 minutes.',
    es: 'Una actividad dura al menos 5 minutos.',
  },
  durationTooLong: {
    status: 400,
    en: 'An activity lasts at most 14 days.',
    es: 'Una actividad dura como máximo 14 días.',
  },
  intervalInvalid: {
    status: 400,
    en: 'Enter a whole number, 1 or more.',
    es: 'Escribe un número entero, 1 o más.',
  },
  intervalTooManyDays: {
    status: 400,
    en: 'Repeat at most every 365 days.',
    es: 'Repite como máximo cada 365 días.',
  },
  intervalTooManyWeeks: {
    status: 400,
    en: 'Repeat at most every 52 weeks.',
    es: 'Repite como máximo cada 52 semanas.',
  },
  weekdaysRequired: {
    status: 400,
    en: 'Choose at least one weekday.',
    es: 'Elige al menos un día de la semana.',
  },
  untilBeforeStart: {
    status: 400,
    en: 'The last date cannot be before the start.',
    es: 'La última fecha no puede ser anterior al inicio.',
  },
  repeatHasNoDates: {
    status: 400,
    en: 'No date is left before the last date. Choose a later one.',
    es: 'No queda ningún día antes de la última fecha. Elige una posterior.',
  },
  typeNameRequired: { status: 400, en: 'Enter a name.', es: 'Escribe un nombre.' },
  typeNameTooLong: {
    status: 400,
    en: 'Use at most 30 characters for the name.',
    es: 'Usa como máximo 30 caracteres en el nombre.',
  },
  typeColorInvalid: {
    status: 400,
    en: 'Choose a colour, such as #4A66F0.',
    es: 'Elige un color, como #4A66F0.',
  },
  overlap: {
    status: 409,
    en: 'This overlaps “{{title}}” on {{day, day}}.',
    es: 'Se cruza con «{{title}}» el {{day, day}}.',
  },
  overlapOnDates: {
    status: 409,
    en: 'This overlaps on {{count}} dates, first with “{{title}}” on {{day, day}}.',
    es: 'Se cruza en {{count}} fechas; la primera, con «{{title}}» el {{day, day}}.',
  },
  overlapsItself: {
    status: 409,
    en: 'The one on {{day, day}} would not end before the next one starts.',
    es: 'La del {{day, day}} no terminaría antes de que empiece la siguiente.',
  },
  everyDateSkipped: {
    status: 400,
    en: 'That would skip every date. Choose another time.',
    es: 'Así se omitirían todas las fechas. Elige otra hora.',
  },
  assignmentLocked: {
    status: 403,
    en: 'Only the company can change or remove an assignment. You can set its type and reminder.',
    es: 'Solo la empresa puede cambiar o quitar una asignación. Tú puedes elegir su tipo y su recordatorio.',
  },
  assignmentCopyReadOnly: {
    status: 403,
    en: 'This is a read-only copy from a company that you left.',
    es: 'Es una copia de solo lectura de una empresa que dejaste.',
  },
  doneNeedsAccepting: {
    status: 409,
    en: 'Accept the assignment before marking it done.',
    es: 'Acepta la asignación antes de marcarla como hecha.',
  },
  typeNameTaken: {
    status: 409,
    en: 'You already have a type with this name.',
    es: 'Ya tienes un tipo con este nombre.',
  },
  typeInUse: {
    status: 409,
    en: 'This type is in use. Choose another for its activities first.',
    es: 'Este tipo está en uso. Elige antes otro para sus actividades.',
  },
  tooManyTypes: {
    status: 409,
    en: 'You can have up to {{limit}} types.',
    es: 'Puedes tener hasta {{limit}} tipos.',
  },
  lastType: { status: 409, en: 'Keep at least one type.', es: 'Conserva al menos un tipo.' },
} satisfies RefusalWordings;

import type { RefusalWordings } from '../refusals/wording';

export const companyRefusals = {
  inviteCodeRequired: {
    status: 400,
    en: 'Enter the code that the company gave you.',
    es: 'Escribe el código que te dio la empresa.',
  },
  memberRequired: { status: 400, en: 'Choose a person.', es: 'Elige a una persona.' },
  reasonTooLong: {
    status: 400,
    en: 'Use at most 300 characters.',
    es: 'Usa 300 caracteres como máximo.',
  },
  proposalUnchanged: {
    status: 400,
    en: 'That is the assigned time. Choose a different one.',
    es: 'Ese es el horario asignado. Elige uno distinto.',
  },
  tooManyAssignments: {
    status: 400,
    en: 'That makes {{count}} assignments. Send up to {{limit}} at a time.',
    es: 'Serían {{count}} asignaciones. Envía hasta {{limit}} cada vez.',
  },
  teamWindowInvalid: {
    status: 400,
    en: 'Ask for a period of up to 8 days.',
    es: 'Pide un periodo de hasta 8 días.',
  },
  inviteCodeInvalid: {
    status: 403,
    en: 'Code invalid or expired.',
    es: 'Código no válido o caducado.',
  },
  tooYoungForCompanies: {
    status: 403,
    en: 'You must be 18 or over to work with companies.',
    es: 'Debes tener 18 años o más para trabajar con empresas.',
  },
  alreadyMember: {
    status: 409,
    en: 'You are already linked to this company.',
    es: 'Ya tienes un vínculo con esta empresa.',
  },
  companyFull: {
    status: 409,
    en: 'This company has reached its limit of {{limit}} members.',
    es: 'Esta empresa alcanzó su límite de {{limit}} miembros.',
  },
  tooManyCompanies: {
    status: 409,
    en: 'You can be linked to {{limit}} companies at most. Unlink one first.',
    es: 'Puedes vincularte a {{limit}} empresas como máximo. Desvincúlate de una primero.',
  },
  tooManyInvites: {
    status: 409,
    en: 'The company has {{limit}} unused codes. Wait until some are used or expire.',
    es: 'La empresa tiene {{limit}} códigos sin usar. Espera a que se usen o caduquen.',
  },
  lastAdmin: {
    status: 409,
    en: 'A company needs an admin. Make someone else an admin first, or close the company.',
    es: 'Una empresa necesita un administrador. Nombra a otro primero o cierra la empresa.',
  },
  assignmentOutdated: {
    status: 409,
    en: 'This assignment has just changed. Check it and try again.',
    es: 'Esta asignación acaba de cambiar. Revísala e inténtalo de nuevo.',
  },
  assignmentCancelled: {
    status: 409,
    en: 'This assignment was cancelled.',
    es: 'Esta asignación se canceló.',
  },
  stepNotAllowed: {
    status: 409,
    en: 'This assignment is no longer waiting for that answer.',
    es: 'Esta asignación ya no espera esa respuesta.',
  },
  proposedTimeTaken: {
    status: 409,
    en: 'That time is no longer free. Reject the proposal or choose another time.',
    es: 'Ese horario ya no está libre. Rechaza la propuesta o elige otro horario.',
  },
} satisfies RefusalWordings;

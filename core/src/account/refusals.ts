import type { RefusalWordings } from '../refusals/wording';

export const accountRefusals = {
  nameRequired: { status: 400, en: 'Enter a name.', es: 'Escribe un nombre.' },
  nameTooLong: {
    status: 400,
    en: 'Use at most 60 characters.',
    es: 'Usa 60 caracteres como máximo.',
  },
  emailInvalid: {
    status: 400,
    en: 'Enter an email address, such as name@example.com.',
    es: 'Escribe un correo electrónico, como nombre@example.com.',
  },
  passwordRequired: { status: 400, en: 'Enter your password.', es: 'Escribe tu contraseña.' },
  passwordTooShort: {
    status: 400,
    en: 'Use at least 8 characters.',
    es: 'Usa al menos 8 caracteres.',
  },
  passwordTooLong: {
    status: 400,
    en: 'Use at most 200 characters.',
    es: 'Usa 200 caracteres como máximo.',
  },
  regionInvalid: { status: 400, en: 'Choose a region.', es: 'Elige una región.' },
  currencyInvalid: { status: 400, en: 'Choose a currency.', es: 'Elige una moneda.' },
  serverUrlInsecure: {
    status: 400,
    en: 'Use https:// for a server outside your own network.',
    es: 'Usa https:// para un servidor fuera de tu red local.',
  },
  serverUrlInvalid: {
    status: 400,
    en: 'Enter an address, such as https://planner.example.com.',
    es: 'Escribe una dirección, como https://planner.example.com.',
  },
  serverUrlRequired: {
    status: 400,
    en: 'Set the server’s address first.',
    es: 'Primero configura la dirección del servidor.',
  },
  deletionNotConfirmed: {
    status: 400,
    en: 'Type DELETE to confirm.',
    es: 'Escribe DELETE para confirmar.',
  },
  birthDateInFuture: {
    status: 400,
    en: 'That birth date is in the future.',
    es: 'Esa fecha de nacimiento está en el futuro.',
  },
  resetCodeInvalid: {
    status: 400,
    en: 'Code invalid or expired.',
    es: 'Código no válido o caducado.',
  },
  signedOut: {
    status: 401,
    en: 'Your session has ended. Sign in again.',
    es: 'Tu sesión terminó. Inicia sesión de nuevo.',
  },
  wrongCredentials: {
    status: 403,
    en: 'Wrong email or password.',
    es: 'Correo o contraseña incorrectos.',
  },
  tooYoung: {
    status: 403,
    en: 'You must be 16 or over to create an account.',
    es: 'Debes tener 16 años o más para crear una cuenta.',
  },
  deletionInProgress: {
    status: 403,
    en: 'This account is being deleted.',
    es: 'Esta cuenta se está eliminando.',
  },
  emailTaken: {
    status: 409,
    en: 'An account already uses this email. Sign in or reset your password.',
    es: 'Ya hay una cuenta con este correo. Inicia sesión o restablece tu contraseña.',
  },
} satisfies RefusalWordings;

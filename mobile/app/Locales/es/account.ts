import type { account as en } from '../en/account';

export const account: typeof en = {
  intro: {
    skip: 'Omitir',
    next: 'Siguiente',
    start: 'Empezar',
    page: 'Página {{page}} de {{pages}}',
    calendar: {
      title: 'Una semana sin choques',
      text: 'Planifica trabajo, visitas, estudio y tu tiempo. Si dos cosas se solapan, lo sabrás antes de guardar.',
    },
    company: {
      title: 'Tu vida privada sigue siendo tuya',
      text: 'Acepta, rechaza o mueve lo que te asignen tus empresas. De lo demás solo ven «Ocupado».',
    },
    wallet: {
      title: 'Mira en qué se fue el mes',
      text: 'Lleva juntos facturas y gastos, y compara cada mes con el anterior. Sin anuncios, y solo tú lo ves.',
    },
  },
  language: 'Idioma',
  name: 'Tu nombre',
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Contraseña nueva',
  passwordHint: 'Al menos 8 caracteres.',
  showPassword: 'Mostrar la contraseña',
  hidePassword: 'Ocultar la contraseña',
  region: 'Región',
  timeZone: 'Zona horaria',
  currency: 'Moneda',
  signIn: {
    title: 'Iniciar sesión',
    heading: 'Hola de nuevo',
    text: 'Tu calendario y tu dinero, en todos tus dispositivos.',
    forgot: '¿Olvidaste tu contraseña?',
  },
  signUp: {
    title: 'Crear cuenta',
    haveAccount: 'Ya tengo una cuenta',
    birthDate: 'Fecha de nacimiento',
    birthDateHint: 'Debes tener 16 años o más. Las empresas se habilitan a los 18.',
    fromDevice: 'Tomados de este dispositivo. Toca uno para cambiarlo.',
    confirmTitle: '¿Naciste el {{date}}?',
    confirmMessage:
      'Entonces tienes {{age}} años. La fecha de nacimiento no se puede cambiar después.',
    confirm: 'Sí, es correcta',
    correct: 'Corregirla',
  },
  reset: {
    title: 'Restablecer contraseña',
    intro: 'Escribe tu correo y te enviaremos un código.',
    send: 'Enviar el código',
    sent: 'Si {{email}} tiene una cuenta, el código va en camino.',
    code: 'Código',
    finish: 'Guardar la contraseña',
    endsSessions: 'Al menos 8 caracteres. Se cerrará la sesión en tus otros dispositivos.',
    again: 'Enviar otro código',
    done: 'Se cambió tu contraseña.',
  },
  server: {
    title: 'Servidor',
    address: 'Dirección del servidor',
    hint: 'Por ejemplo, https://planner.example.com',
    unset: 'Sin configurar. Toca para escribir su dirección.',
  },
  deletion: {
    title: 'Eliminar cuenta',
    heading: 'Esto no se puede deshacer',
    banks: 'Primero se desconectan tus bancos.',
    records:
      'Tus actividades, movimientos, facturas y perfil se borran del servidor y de este dispositivo.',
    companies:
      'Sales de tus empresas. Las que solo administras tú se cierran y se avisa a sus miembros.',
    subscription:
      'La suscripción de la tienda no termina con la cuenta. Cancélala en la tienda o seguirá renovándose.',
    typeToConfirm: 'Escribe {{word}} para confirmar',
    submit: 'Eliminar mi cuenta',
    deleted: 'Se eliminó tu cuenta.',
    inProgress:
      'La eliminación está en curso. Tu cuenta está bloqueada y se borrará en cuanto se desconecten tus bancos.',
  },
};

import type { premium as en } from '../en/premium';

export const premium: typeof en = {
  title: 'Premium',
  pitch: { title: 'Que tu banco apunte por ti', subtitle: 'Todo lo demás sigue siendo gratis.' },
  benefits: {
    link: 'Vincula bancos y tarjetas, en solo lectura',
    import: 'Los movimientos llegan clasificados y cuentan una vez',
    overview: 'Todos tus saldos de un vistazo',
    bills: 'Confirma el pago de una factura con un toque',
  },
  plans: 'Planes',
  plan: { monthly: 'Mensual', yearly: 'Anual' },
  price: { monthly: '{{price}} al mes', yearly: '{{price}} al año' },
  comesTo: 'Equivale a {{price}}',
  saving: 'Ahorra un {{percent}}%',
  subscribe: 'Suscribirme',
  terms: 'Se renueva hasta que la canceles en la tienda, y puedes hacerlo cuando quieras.',
  restore: 'Restaurar compras',
  manage: { title: 'Gestionar la suscripción', hint: 'Cámbiala o cancélala en la tienda' },
  openAccounts: 'Ir a Cuentas',
  active: {
    title: 'Premium está activo',
    monthly: 'Plan mensual, hasta el {{date}}',
    yearly: 'Plan anual, hasta el {{date}}',
  },
  lapsed: {
    title: 'Premium terminó el {{date}}',
    message:
      'Tus bancos ya no se sincronizan. Lo importado sigue en tus totales, en solo lectura. Vuelve a suscribirte para ponerte al día.',
  },
  noProvider: {
    title: 'Aquí no se vende Premium',
    message: 'Este servidor no tiene proveedor de pagos. Todo lo demás funciona como siempre.',
  },
  news: {
    purchased: 'Compra completada. Ya puedes vincular un banco.',
    cancelled: 'Compra cancelada. No se te cobró nada.',
    failed: 'La compra falló y no se te cobró nada. Inténtalo de nuevo.',
    unconfirmed: 'La compra aún no está confirmada. Elige Restaurar compras para terminarla.',
    restored: 'Tu suscripción está restaurada.',
    nothingToRestore: 'No hay ninguna suscripción activa que restaurar.',
  },
  test: {
    title: 'Compra de prueba',
    notice: 'Es una compra de prueba: no se cobra nada y no se renueva.',
    choose: 'No hay ninguna tienda conectada y no se cobra nada. Elige cómo termina esta compra.',
    succeed: 'Completar la compra',
    fail: 'Hacer que falle',
    cancel: 'Cancelar la compra',
    end: 'Terminar la compra de prueba',
    endHint: 'Premium caduca al instante',
  },
};

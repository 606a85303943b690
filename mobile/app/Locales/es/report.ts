import type { report as en } from '../en/report';

export const report: typeof en = {
  title: 'Informe mensual',
  preview: 'Vista previa',
  withEntries: 'Incluir cada movimiento y su nota',
  save: 'Guardar',
  share: 'Compartir',
  print: 'Imprimir',
  saved: 'Guardado como {{file}}',
};

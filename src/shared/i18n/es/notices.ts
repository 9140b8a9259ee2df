import type { Translation } from '../translation';

export const notices: Translation['notices'] = {
  openEvent: 'Abre el evento',
  dismiss: 'Cerrar aviso',
};

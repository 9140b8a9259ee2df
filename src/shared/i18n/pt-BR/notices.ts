import type { Translation } from '../translation';

export const notices: Translation['notices'] = {
  openEvent: 'Abre o evento',
  dismiss: 'Dispensar aviso',
};

import type { Translation } from '../translation';

export const sync: Translation['sync'] = {
  synced: 'Em dia',
  offline: 'Offline',
  notSynced: 'Não sincronizado',
  pendingUploads_one: '{{count, number}} envio pendente',
  pendingUploads_other: '{{count, number}} envios pendentes',
  needsAttention_one: '{{count, number}} requer atenção',
  needsAttention_other: '{{count, number}} requerem atenção',
  offlineTitle: 'Você está offline.',
  unreachableTitle: 'O servidor não responde.',
  savedHere: 'Seu trabalho fica salvo aqui.',
  storageTitle: 'Não é possível salvar as atualizações.',
  storageMessage: 'Libere espaço neste celular.',
  expiredTitle: 'Sua sessão expirou.',
  expiredMessage: 'Você pode continuar trabalhando.',
  signIn: 'Entrar',
};

import type { Translation } from '../translation';

export const sync: Translation['sync'] = {
  synced: 'Al día',
  offline: 'Sin conexión',
  notSynced: 'Sin sincronizar',
  pendingUploads_one: '{{count, number}} envío pendiente',
  pendingUploads_other: '{{count, number}} envíos pendientes',
  needsAttention_one: '{{count, number}} requiere atención',
  needsAttention_other: '{{count, number}} requieren atención',
  offlineTitle: 'Estás sin conexión.',
  unreachableTitle: 'El servidor no responde.',
  savedHere: 'Tu trabajo se guarda aquí.',
  storageTitle: 'No se pueden guardar los cambios.',
  storageMessage: 'Libera espacio en este teléfono.',
  expiredTitle: 'Tu sesión venció.',
  expiredMessage: 'Puedes seguir trabajando.',
  signIn: 'Entrar',
};

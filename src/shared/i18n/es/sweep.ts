import type { Translation } from '../translation';

export const sweep: Translation['sweep'] = {
  title: 'Barrido RFID',
  previewTitle: 'Resultado',
  tagsRead_one: 'tag leído',
  tagsRead_other: 'tags leídos',
  prompt: {
    ready: {
      title: 'Mantén el gatillo',
      message: 'Pasa junto al material y suéltalo. No se guarda nada hasta que confirmes.',
    },
    more: { title: 'Mantén el gatillo', message: 'Los tags nuevos se suman a los que ya tienes.' },
    reading: { title: 'Leyendo tags…', message: 'Suelta el gatillo cuando el número deje de subir.' },
    empty: { title: 'No se encontraron tags', message: 'Acércate o elige un alcance mayor y reinténtalo.' },
  },
  groups: {
    willCheck: 'Por marcar',
    alreadyDone: 'Ya hechos',
    notInEvent: 'No es de este evento',
    notOnDispatch: 'No es de esta salida',
    unknown: 'Sin registrar',
    refused: 'No admitidos',
  },
  emptyGroup: 'No hay tags en este grupo.',
  reasons: {
    outOnOtherJob: 'Sigue fuera en {{job}}',
    neverPicked: 'No se preparó',
    returnsFrom: 'De {{job}}',
    alsoOnJob: 'También en {{job}}',
    swapFor: 'Cambiar por {{code}}',
    lost: 'Se dio por perdido',
  },
  tickAll: 'Marcar todos',
  untickAll: 'Desmarcar',
  swapAll: 'Cambiar todos',
  swapNone: 'No cambiar',
  sweepMore: 'Barrer más',
  showPreview: 'Ver resultado',
  confirm_one: 'Confirmar {{count, number}}',
  confirm_other: 'Confirmar {{count, number}}',
  cap: { title: 'Límite de {{limit, number}} tags alcanzado.', message: 'Confirma estos y barre el resto.' },
  disconnected: { title: 'El lector se desconectó.', message: 'Se conservan los tags ya leídos.' },
};

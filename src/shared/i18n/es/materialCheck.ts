import type { Translation } from '../translation';

export const materialCheck: Translation['materialCheck'] = {
  title: 'Material',
  progressWord: { pick: 'preparados', load: 'cargados', return: 'devueltos' },
  progress: {
    pick: '{{doneCount}}/{{totalCount}} preparados',
    load: '{{doneCount}}/{{totalCount}} cargados',
    return: '{{doneCount}}/{{totalCount}} devueltos',
  },
  groups: { pending: 'Pendientes', checked: 'Revisados', returned: 'Devueltos' },
  search: { placeholder: 'Buscar en la lista', close: 'Cerrar búsqueda' },
  empty: {
    title: 'Sin lista de equipos',
    message: 'La oficina aún no añade la lista de este evento.',
    leadMessage: 'Para crear la lista, lee cada artículo y elige “Añadir igualmente”.',
    scanItems: 'Leer artículos',
    checkAgain: 'Actualizar',
  },
  complete: {
    pick: 'Todo está preparado',
    load: 'Todo está cargado',
    return: 'Todo está de vuelta',
    nextStage: 'Siguiente: {{stage}}',
  },
  caseProgress: {
    pick: '{{doneCount}} de {{totalCount}} preparados',
    load: '{{doneCount}} de {{totalCount}} cargados',
    return: '{{doneCount}} de {{totalCount}} devueltos',
  },
  details: {
    checkByHand: {
      pick: 'Marcar como preparado',
      load: 'Marcar como cargado',
      return: 'Marcar como devuelto',
    },
    undo: { picked: 'Deshacer preparación', loaded: 'Deshacer carga', returned: 'Deshacer devolución' },
    caseContents: 'Contenido del case',
    locate: 'Localizar',
    itemDetail: 'Ver artículo',
  },
  missing: {
    title: 'Faltantes',
    stillOut: 'Sin devolver',
    notExpected: 'Perdidos o de baja',
    share: 'Compartir la lista',
    shareTitle: 'Falta de {{event}}:',
    locateItem: 'Localizar {{item}}',
    reportLost: 'Dar por perdido',
    reportItemLost: 'Dar por perdido: {{item}}',
    confirmTitle: '¿Dar por perdido?',
    confirmMessage: '{{item}} figurará como perdido hasta que alguien vuelva a leerlo.',
    lossDescription: 'No volvió de {{event}}.',
    reported: 'Dado por perdido',
    notMissing: 'Ya no falta',
    emptyTitle: 'No falta nada',
    emptyMessage: 'Todo lo que salió para {{event}} está de vuelta.',
  },
};

import type { Translation } from '../translation';

export const materialCheck: Translation['materialCheck'] = {
  title: 'Conferência',
  progressWord: { pick: 'separados', load: 'carregados', return: 'devolvidos' },
  progress: {
    pick: '{{doneCount}}/{{totalCount}} separados',
    load: '{{doneCount}}/{{totalCount}} carregados',
    return: '{{doneCount}}/{{totalCount}} devolvidos',
  },
  groups: { pending: 'Pendentes', checked: 'Conferidos', returned: 'Devolvidos' },
  search: { placeholder: 'Buscar na lista', close: 'Fechar busca' },
  empty: {
    title: 'Sem lista de equipamentos',
    message: 'O escritório ainda não incluiu a lista deste evento.',
    leadMessage: 'Para montar a lista, leia cada item e escolha “Adicionar assim mesmo”.',
    scanItems: 'Ler itens',
    checkAgain: 'Atualizar',
  },
  complete: {
    pick: 'Tudo separado',
    load: 'Tudo carregado',
    return: 'Tudo voltou',
    nextStage: 'Próximo: {{stage}}',
  },
  caseProgress: {
    pick: '{{doneCount}} de {{totalCount}} separados',
    load: '{{doneCount}} de {{totalCount}} carregados',
    return: '{{doneCount}} de {{totalCount}} devolvidos',
  },
  details: {
    checkByHand: {
      pick: 'Marcar como separado',
      load: 'Marcar como carregado',
      return: 'Marcar como devolvido',
    },
    undo: { picked: 'Desfazer separação', loaded: 'Desfazer carga', returned: 'Desfazer devolução' },
    caseContents: 'Conteúdo do case',
    locate: 'Localizar',
    itemDetail: 'Ver item',
  },
  missing: {
    title: 'Itens faltando',
    stillOut: 'Ainda fora',
    notExpected: 'Perdidos ou baixados',
    share: 'Compartilhar a lista',
    shareTitle: 'Faltando de {{event}}:',
    locateItem: 'Localizar {{item}}',
    reportLost: 'Informar perda',
    reportItemLost: 'Informar perda: {{item}}',
    confirmTitle: 'Informar a perda?',
    confirmMessage: '{{item}} vai constar como perdido até ser lido de novo.',
    lossDescription: 'Não voltou de {{event}}.',
    reported: 'Dado como perdido',
    notMissing: 'Não está mais faltando',
    emptyTitle: 'Não falta nada',
    emptyMessage: 'Tudo o que saiu para {{event}} voltou.',
  },
};

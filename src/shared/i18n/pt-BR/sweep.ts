import type { Translation } from '../translation';

export const sweep: Translation['sweep'] = {
  title: 'Varredura RFID',
  previewTitle: 'Prévia',
  tagsRead_one: 'tag lida',
  tagsRead_other: 'tags lidas',
  prompt: {
    ready: {
      title: 'Segure o gatilho',
      message: 'Passe pelo material e solte. Nada é salvo até você confirmar.',
    },
    more: { title: 'Segure o gatilho', message: 'As novas tags se somam às que você já tem.' },
    reading: { title: 'Lendo tags…', message: 'Solte o gatilho quando o número parar de subir.' },
    empty: {
      title: 'Nenhuma tag encontrada',
      message: 'Chegue mais perto ou escolha um alcance maior e tente de novo.',
    },
  },
  groups: {
    willCheck: 'A conferir',
    alreadyDone: 'Já feitos',
    notInEvent: 'Não é deste evento',
    notOnDispatch: 'Não é desta saída',
    unknown: 'Sem cadastro',
    refused: 'Recusados',
  },
  emptyGroup: 'Nenhuma tag neste grupo.',
  reasons: {
    outOnOtherJob: 'Ainda fora em {{job}}',
    neverPicked: 'Não foi separado',
    returnsFrom: 'De {{job}}',
    alsoOnJob: 'Também em {{job}}',
    swapFor: 'Trocar por {{code}}',
    lost: 'Foi dado como perdido',
  },
  tickAll: 'Marcar todos',
  untickAll: 'Desmarcar',
  swapAll: 'Trocar todos',
  swapNone: 'Não trocar',
  sweepMore: 'Varrer mais',
  showPreview: 'Ver prévia',
  confirm_one: 'Confirmar {{count, number}}',
  confirm_other: 'Confirmar {{count, number}}',
  cap: { title: 'Limite de {{limit, number}} tags atingido.', message: 'Confirme estas e varra o restante.' },
  disconnected: { title: 'O leitor se desconectou.', message: 'As tags já lidas foram mantidas.' },
};

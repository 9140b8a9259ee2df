import type { Translation } from '../translation';

export const scan: Translation['scan'] = {
  purpose: 'O que cada leitura faz',
  lookUp: {
    mode: 'Consultar',
    title: 'Consultar',
    hint: 'Leia uma etiqueta',
    emptyTitle: 'Leia uma etiqueta',
    emptyMessage: 'Veja o que é, por onde passou e se pode sair.',
  },
  return: {
    mode: 'Devolver',
    hint: 'Leia o que voltou',
    count_one: '{{count, number}} item devolvido',
    count_other: '{{count, number}} itens devolvidos',
    emptyTitle: 'Devolva material de qualquer trabalho',
    emptyMessage: 'Leia os itens em qualquer ordem. Cada um é devolvido do evento ou da saída em que está.',
  },
};

import type { Translation } from '../translation';

export const locate: Translation['locate'] = {
  title: 'Localizar item',
  mute: 'Silenciar bipes',
  unmute: 'Ativar bipes',
  outOnJob: 'Fora em {{job}}',
  gaugeLabel: 'Força do sinal',
  proximity: {
    idle: { title: 'Pronto', hint: 'Segure o gatilho e gire devagar' },
    noSignal: { title: 'Ainda sem sinal', hint: 'Segure o gatilho e percorra os corredores' },
    far: { title: 'Longe', hint: 'Gire devagar e siga os bipes mais rápidos' },
    near: { title: 'Mais perto', hint: 'Siga para onde o número sobe' },
    veryClose: { title: 'Muito perto', hint: 'Segure o gatilho e ande devagar' },
  },
  noTag: {
    title: 'Este item não tem tag RFID',
    message: 'O radar só encontra itens com tag. Coloque uma quando ele aparecer.',
    action: 'Escolher outro item',
  },
  picker: {
    searchPlaceholder: 'Nome ou código',
    scan: 'Ler uma etiqueta',
    notRegistered: 'Não cadastrado: {{code}}',
    emptyTitle: 'Ainda sem equipamentos',
    emptyMessage: 'Os itens aparecem aqui quando o escritório os adiciona ou você os cadastra.',
  },
};

import type { Translation } from '../translation';

export const timeClock: Translation['timeClock'] = {
  title: 'Ponto',
  punchedInAt: 'Entrada: {{time}}',
  punchedInSince: 'Em turno desde: {{time}}',
  notPunchedIn: 'Fora de turno',
  totalToday: 'Total de hoje',
  action: { in: 'Marcar entrada', out: 'Marcar saída' },
  notDue: {
    in: { title: 'Você já marcou a entrada', message: 'Marque a saída antes de começar outro turno.' },
    out: { title: 'Você não marcou a entrada', message: 'Marque a entrada para começar um turno.' },
  },
  wrongClock: {
    title: 'O relógio deste celular está errado',
    message: 'A marcação não foi salva. Acerte a data e a hora ou conecte-se à internet e marque de novo.',
  },
  futurePunches: {
    title_one: 'Uma marcação está com data futura.',
    title_other: '{{count, number}} marcações estão com data futura.',
    message:
      'O relógio de um celular estava errado, e estas horas podem diferir da sua folha de ponto. Peça a correção ao escritório.',
  },
  punches: {
    title: 'Marcações de hoje',
    emptyTitle: 'Nenhuma marcação hoje',
    emptyMessage: 'Marque a entrada ao começar a trabalhar.',
    type: { in: 'Entrada', out: 'Saída' },
    locationSaved: 'Com localização',
    noLocation: 'Sem localização',
    enteredLater: 'Lançada depois',
  },
  week: {
    title: 'Horas por dia',
    current: 'Esta semana',
    olderWeeks: 'Peça as semanas anteriores ao escritório.',
    dayOff: 'Sem horas',
    openPair: '{{time}} – agora',
  },
  latePunch: {
    title: 'Esqueceu de marcar a saída?',
    staleMessage: 'Você está em turno há mais de 12 horas.',
    rowHint: 'Informe a hora real da saída',
    enterTime: 'Informar hora',
    sheetTitle: 'Quando você saiu?',
    shiftLength: 'Um turno de {{duration}}',
    day: { label: 'Dia', earlier: 'Um dia antes', later: 'Um dia depois' },
    hour: { label: 'Hora', earlier: 'Uma hora antes', later: 'Uma hora depois' },
    minute: { label: 'Minutos', earlier: 'Cinco minutos antes', later: 'Cinco minutos depois' },
    note: 'O escritório verá que esta marcação foi lançada depois.',
    save: 'Salvar saída',
    outOfRange: 'Escolha um horário entre a sua entrada e agora.',
  },
};

import type { Translation } from '../translation';

export const reader: Translation['reader'] = {
  title: 'Leitor RFID',
  connection: {
    unpaired: 'Não pareado',
    bluetoothOff: 'Bluetooth desligado',
    permissionDenied: 'Sem permissão de Bluetooth',
    connecting: 'Conectando…',
    connected: 'Conectado',
    lost: 'Conexão perdida',
  },
  batteryPercent: '{{percent}}%',
  batteryLabel: 'Bateria em {{percent}}%',
  lowBattery: { title: 'Leitor com bateria fraca.', message: 'Carregue ou troque a bateria logo.' },
  faults: {
    overheated: {
      title: 'O leitor está muito quente.',
      message: 'Deixe esfriar por um minuto e tente de novo.',
    },
    battery: { title: 'Falha na bateria do leitor.', message: 'Tire a bateria e coloque de novo.' },
    radio: { title: 'O leitor parou.', message: 'Afaste-o de metais e aperte o gatilho de novo.' },
  },
  reconnectHints: {
    bluetoothOff: { title: 'Bluetooth desligado.', message: 'Ligue-o e o leitor se reconecta sozinho.' },
    permissionDenied: {
      title: 'Sem permissão de Bluetooth.',
      message: 'Permita o acesso para usar o leitor.',
    },
    lost: {
      title: 'Conexão perdida.',
      message: 'Mantenha o leitor ligado e por perto. Ele se reconecta sozinho.',
    },
  },
  required: {
    title: 'Nenhum leitor conectado',
    message: 'Você precisa de um leitor RFID portátil.',
    action: 'Parear leitor',
    settingsAction: 'Ajustes do leitor',
  },
  access: {
    off: { title: 'Bluetooth desligado', message: 'Ligue-o nos ajustes do celular. A busca começa sozinha.' },
    unsupported: {
      title: 'Este celular não tem Bluetooth',
      message: 'Você pode ler com a câmera ou digitar os códigos.',
    },
    deniedTitle: 'Sem permissão de Bluetooth',
    deniedBluetooth: 'Permita o Bluetooth para o Roadcase nos ajustes do celular.',
    deniedNearbyDevices: 'Permita “Dispositivos por perto” para o Roadcase nos ajustes do celular.',
    deniedLocation:
      'Esta versão do Android precisa da permissão de localização para encontrar leitores Bluetooth.',
  },
  search: {
    searching: { title: 'Buscando leitores…', message: 'Ligue o leitor e deixe-o por perto.' },
    noneFound: {
      title: 'Nenhum leitor encontrado',
      message: 'Segure o botão Bluetooth do leitor por 3 segundos, até a luz piscar devagar.',
    },
    failed: { title: 'A busca falhou', message: 'Verifique se o Bluetooth e a localização estão ligados.' },
    again: 'Buscar de novo',
    nearby: 'Leitores por perto',
    hint: 'O nome termina com os seis últimos caracteres do endereço Bluetooth do leitor.',
  },
  signal: {
    strong: 'Sinal forte ({{rssiDbm}} dBm)',
    fair: 'Sinal médio ({{rssiDbm}} dBm)',
    weak: 'Sinal fraco ({{rssiDbm}} dBm)',
  },
  pair: {
    action: 'Parear',
    actionLabel: 'Parear {{name}}',
    connecting: 'Conectando a {{name}}…',
    connectingHint: 'Leva alguns segundos.',
    failedTitle: 'Não foi possível conectar a {{name}}.',
    failedMessage: 'Verifique se outro celular não o está usando e tente de novo.',
  },
  range: {
    title: 'Alcance de leitura',
    hint: 'Vale para as varreduras. As leituras avulsas sempre usam potência baixa.',
    short: { title: 'Curto', subtitle: 'Um case ou uma prateleira' },
    medium: { title: 'Médio', subtitle: 'Um palete ou uma doca' },
    long: { title: 'Longo', subtitle: 'Um caminhão ou corredor inteiro' },
  },
  unpair: {
    action: 'Desparear',
    title: 'Desparear {{name}}?',
    message: 'Este celular deixa de se conectar a ele. Você pode parear de novo quando quiser.',
  },
};

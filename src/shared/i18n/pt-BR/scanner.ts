import type { Translation } from '../translation';

export const scanner: Translation['scanner'] = {
  controls: {
    camera: 'Câmera',
    nfc: 'NFC',
    rfid: 'RFID',
    sweep: 'Varrer',
    pair: 'Parear leitor',
    connecting: 'Conectando…',
  },
  camera: {
    close: 'Fechar câmera',
    torch: 'Lanterna',
    denied: 'Sem permissão de câmera. Permita ou digite o código.',
    failed: 'A câmera não abriu. Tente de novo ou digite o código.',
  },
  nfc: {
    hint: 'Encoste o celular em uma tag.',
    disabled: 'O NFC está desligado.',
    failedTitle: 'O NFC parou',
    failedDetail: 'Toque em NFC para recomeçar.',
  },
  rfid: {
    hint: 'Aproxime o leitor de uma tag e aperte o gatilho.',
    disconnected: 'O leitor não está conectado.',
    missTitle: 'Nenhuma tag por perto',
    missDetail: 'Chegue mais perto e aperte o gatilho de novo.',
  },
  keyboard: {
    open: 'Digitar',
    label: 'Código',
    placeholder: 'Como na etiqueta',
    submit: 'Conferir código',
    hide: 'Ocultar teclado',
  },
  sheet: {
    cameraHint: 'Aponte para a etiqueta',
    emptyTitle: 'Leia uma etiqueta',
    emptyMessage: 'Escolha abaixo como ler.',
  },
};

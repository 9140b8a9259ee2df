import type { Translation } from '../translation';

export const scanner: Translation['scanner'] = {
  controls: {
    camera: 'Cámara',
    nfc: 'NFC',
    rfid: 'RFID',
    sweep: 'Barrido',
    pair: 'Vincular lector',
    connecting: 'Conectando…',
  },
  camera: {
    close: 'Cerrar cámara',
    torch: 'Linterna',
    denied: 'Sin permiso de cámara. Permítelo o escribe el código.',
    failed: 'La cámara no se inició. Reinténtalo o escribe el código.',
  },
  nfc: {
    hint: 'Acerca el teléfono a un tag.',
    disabled: 'El NFC está apagado.',
    failedTitle: 'El NFC se detuvo',
    failedDetail: 'Toca NFC para empezar de nuevo.',
  },
  rfid: {
    hint: 'Acerca el lector a un tag y aprieta el gatillo.',
    disconnected: 'El lector no está conectado.',
    missTitle: 'Ningún tag cerca',
    missDetail: 'Acércate y aprieta el gatillo otra vez.',
  },
  keyboard: {
    open: 'Escribir',
    label: 'Código',
    placeholder: 'Como en la etiqueta',
    submit: 'Comprobar código',
    hide: 'Ocultar teclado',
  },
  sheet: {
    cameraHint: 'Apunta a la etiqueta',
    emptyTitle: 'Lee una etiqueta',
    emptyMessage: 'Elige abajo cómo leerla.',
  },
};

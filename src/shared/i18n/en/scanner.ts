export const scanner = {
  controls: {
    camera: 'Camera',
    nfc: 'NFC',
    rfid: 'RFID',
    sweep: 'Sweep',
    pair: 'Pair a reader',
    connecting: 'Connecting reader…',
  },
  camera: {
    close: 'Close camera',
    torch: 'Torch',
    denied: 'Camera access is off. Allow it, or type the code.',
    failed: 'The camera didn’t start. Try again, or type the code.',
  },
  nfc: {
    hint: 'Hold the phone against a tag.',
    disabled: 'NFC is switched off.',
    failedTitle: 'NFC stopped',
    failedDetail: 'Tap NFC to start again.',
  },
  rfid: {
    hint: 'Hold the reader close to one tag and pull the trigger.',
    disconnected: 'The reader isn’t connected.',
    missTitle: 'No tag nearby',
    missDetail: 'Move closer and pull the trigger again.',
  },
  keyboard: {
    open: 'Type a code',
    label: 'Code',
    placeholder: 'As printed on the label',
    submit: 'Check code',
    hide: 'Hide keyboard',
  },
  sheet: {
    cameraHint: 'Aim at the label',
    emptyTitle: 'Scan a label',
    emptyMessage: 'Choose how to read it below.',
  },
} as const;

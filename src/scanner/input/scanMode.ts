/** The input that is listening for codes. */
export type ScanMode = 'camera' | 'nfc' | 'rfid' | 'keyboard';

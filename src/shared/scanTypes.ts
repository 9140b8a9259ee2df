export type CheckStage = 'pick' | 'load' | 'return';

export type ReadMethod = 'qr' | 'nfc' | 'rfid' | 'rfid_sweep' | 'manual';

export interface CodeRead {
  code: string;
  method: ReadMethod;
}

/** What a read is checked against. */
export type ScanTarget =
  | { kind: 'event'; eventId: string; stage: CheckStage }
  /** The dispatch that the user is assembling. A read changes the draft and writes no ScanEvent. */
  | { kind: 'dispatchDraft' }
  | { kind: 'movementReturn'; movementId: string }
  /** A return to whichever event or dispatch has the item. */
  | { kind: 'anyReturn' };

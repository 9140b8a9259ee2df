import { expect } from '@playwright/test';

import { SIMULATED_READER, type SimulatedReaderState } from '../../dev/simulatedReader/createSimulatedReader';
import type { TagRead } from '../../src/rfid/rfidReader';
import type { Phone } from './phone';

/** The driver waits 3 s for the RFID module, and up to 2 s before it reconfigures. */
export const READER_TIMEOUT = { timeout: 15_000 };
export const PAIR_BUTTON_NAME = new RegExp(`^Pair ${SIMULATED_READER.name}`);

export async function waitForReaderState(
  phone: Phone,
  expected: Partial<SimulatedReaderState>,
): Promise<void> {
  await expect
    .poll(() => phone.control(({ reader }) => reader.getState()), READER_TIMEOUT)
    .toMatchObject(expected);
}

/** Pairs through the Reader pairing screen, then returns to the previous screen. */
export async function pairReader(phone: Phone): Promise<void> {
  await phone.navigate('ReaderPairing');
  await phone.getButton(PAIR_BUTTON_NAME).click();
  await expect(phone.getButton('Unpair')).toBeVisible(READER_TIMEOUT);
  await phone.getButton('Back').click();
}

export async function setTagsInRange(phone: Phone, tags: TagRead[]): Promise<void> {
  await phone.control(({ reader }, inRange) => reader.setTags(inRange), tags);
}

export async function setTrigger(phone: Phone, isPressed: boolean): Promise<void> {
  await phone.control(({ reader }, value) => reader.setTrigger(value), isPressed);
}

/** On the Sweep screen, holds the trigger until the running count reaches `expectedCount`. */
export async function holdTriggerUntilCount(phone: Phone, expectedCount: number): Promise<void> {
  await expect(phone.getText('Hold the trigger')).toBeVisible(READER_TIMEOUT);
  await setTrigger(phone, true);
  const countText = new RegExp(`^${expectedCount.toLocaleString('en')} tags? read$`);
  await expect(phone.getText(countText)).toBeVisible(READER_TIMEOUT);
}

/** On the Sweep screen, reads `tags` and waits for the preview. */
export async function sweepTags(phone: Phone, tags: TagRead[], expectedCount = tags.length): Promise<void> {
  await setTagsInRange(phone, tags);
  await holdTriggerUntilCount(phone, expectedCount);
  await setTrigger(phone, false);
  await expect(phone.getText('Sweep preview')).toBeVisible();
}

import type { Locator } from '@playwright/test';

import type { LineGroupName } from '../../src/domain/lineGroups';
import type { CheckStage } from '../../src/shared/scanTypes';
import type { Phone } from './phone';

/** Opens Material check on `stage`, with the camera running. */
export async function openCheck(phone: Phone, eventId: string, stage: CheckStage): Promise<void> {
  await phone.navigate('MaterialCheck', { eventId, stage });
  await phone.getButton('Camera').click();
}

export function getLine(phone: Phone, groupName: LineGroupName, code: string): Locator {
  return phone.page.getByTestId(`line-${groupName}-${code}`);
}

/** `name` includes the count: `Picking 1/3`. */
export function getStageTab(phone: Phone, name: string | RegExp): Locator {
  return phone.page.getByRole('tab', { name });
}

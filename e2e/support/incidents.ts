import { expect } from '@playwright/test';

import type { IncidentInput } from '../../src/domain/records';
import type { Phone } from './phone';
import type { Company } from './testServer';

export async function addPhotos(phone: Phone, photoCount: number): Promise<void> {
  await phone.control(({ photos }, count) => photos.setPickCount(count), photoCount);
  await phone.getButton('From library').click();
  await expect(phone.getButton(`Photo ${photoCount}`)).toBeVisible();
}

/** Reports an incident from the crew member's phone, which uploads none of its photos. Resolves to its id. */
export async function pushIncident(company: Company, fields: Partial<IncidentInput> = {}): Promise<string> {
  const incident: IncidentInput = {
    id: crypto.randomUUID(),
    category: 'damage',
    description: 'Dropped while unloading. The grille is dented.',
    photoIds: [],
    at: new Date().toISOString(),
    sendToMaintenance: false,
    neverReturned: false,
    ...fields,
  };
  await company.pushOperation('crew', { incidents: [incident] });
  return incident.id;
}

/** Fills in the open form and saves it with `photoCount` photos. */
export async function saveReport(phone: Phone, description: string, photoCount = 0): Promise<void> {
  await phone.getField('Description').fill(description);
  if (photoCount > 0) await addPhotos(phone, photoCount);
  await phone.getButton('Save report').click();
  await expect(phone.getText('Incident reported')).toBeVisible();
}

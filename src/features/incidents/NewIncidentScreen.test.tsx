import { screen } from '@testing-library/react-native';

import { createEvent, createItem } from '../../../dev/testing/factories';
import { pressControl, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import type { Session } from '../../sync/session';
import { listDrafts, type DraftOrigin } from './drafts';

const DESCRIPTION = 'The grille is dented.';

function renderForm(origin: DraftOrigin = {}) {
  return renderScreen('NewIncident', origin, { records: { items: [createItem()], events: [createEvent()] } });
}

async function takePhoto(session: Session): Promise<string> {
  await pressControl('Take photo');
  await screen.findByRole('button', { name: 'Photo 1' });
  const photoId = listDrafts(session)[0]?.photoIds[0];
  if (photoId === undefined) throw new Error('The draft has no photoIds after the pick.');
  return photoId;
}

it('saves the item and the event that it was opened with, and clears the draft', async () => {
  const { getSession } = await renderForm({ itemId: 'item-1', eventId: 'event-1' });
  typeText('Description', DESCRIPTION);
  await pressControl('Save report');
  expect(getSession().view.getIncidents()).toMatchObject([{ itemId: 'item-1', eventId: 'event-1' }]);
  expect(listDrafts(getSession())).toEqual([]);
});

it('refuses a short description and keeps it', async () => {
  const { getSession } = await renderForm();
  typeText('Description', 'Dented');
  await pressControl('Save report');
  expect(screen.getByText('Describe what happened in at least 10 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Dented');
  expect(getSession().view.getIncidents()).toEqual([]);
});

it('asks for the item that is to be sent to maintenance', async () => {
  await renderForm();
  await pressControl(/Send to maintenance/, 'switch');
  expect(screen.getByText('Choose the item to send to maintenance.')).toBeOnTheScreen();
});

it('opens no order for a lost item', async () => {
  const { getSession } = await renderForm({ itemId: 'item-1' });
  await pressControl(/Send to maintenance/, 'switch');
  await pressControl('Loss', 'radio');
  typeText('Description', DESCRIPTION);
  await pressControl('Save report');
  expect(getSession().view.getItem('item-1')?.status).toBe('lost');
});

it('keeps the form when the write fails', async () => {
  const { services, getSession } = await renderForm();
  typeText('Description', DESCRIPTION);
  await takePhoto(getSession());
  services.storage.failCalls('setMany');
  await pressControl('Save report');
  expect(screen.getByText('Couldn’t save on this phone. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
});

describe('photos', () => {
  it('takes at most five', async () => {
    const { services } = await renderForm();
    services.photos.setPickCount(9);
    await pressControl('From library');
    expect(await screen.findByText('5 of 5')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  it('links to the settings when the camera is denied', async () => {
    const { services } = await renderForm();
    services.photos.isPermitted.set(false);
    await pressControl('Take photo');
    await pressControl('Open settings');
    expect(services.system.settingsOpenCount).toBe(1);
  });

  it('deletes the file of a removed photo', async () => {
    const { services, getSession } = await renderForm();
    const photoId = await takePhoto(getSession());
    await pressControl('Remove photo 1');
    expect(await services.photos.getUri(photoId)).toBeNull();
  });
});

describe('discard guard', () => {
  it('leaves an unchanged form without asking', async () => {
    await renderForm({ itemId: 'item-1' });
    await pressControl('Back');
    expect(screen.queryByLabelText('Description')).toBeNull();
  });

  it('keeps the text after "Keep editing"', async () => {
    await renderForm();
    typeText('Description', DESCRIPTION);
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(await screen.findByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
  });

  it('deletes the draft and its photos after "Discard"', async () => {
    const { services, getSession } = await renderForm();
    const photoId = await takePhoto(getSession());
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.queryByLabelText('Description')).toBeNull();
    expect(listDrafts(getSession())).toEqual([]);
    expect(await services.photos.getUri(photoId)).toBeNull();
  });
});

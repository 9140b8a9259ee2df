import { expect, test } from '../support/screenshotFixtures';

test.describe('demo company', () => {
  test.use({ companySpec: 'demo' });

  test('agenda and event', async ({ phone, capture }) => {
    await capture('agenda');
    await phone.page.getByTestId('event-card').last().click();
    await capture('event-detail');
    await phone.getButton(/^Crew · /).click();
    await capture('event-crew');
  });

  test('gear still out', async ({ phone, capture }) => {
    await phone.getButton(/Gear still out/).click();
    await capture('gear-still-out');
  });
});

test('empty and removed', async ({ phone, capture }) => {
  await capture('agenda-empty');
  await phone.setOnline(false);
  await phone.getButton('Next week').click();
  await capture('agenda-offline');
  await phone.navigate('GearStillOut');
  await capture('gear-still-out-empty');
  await phone.navigate('EventDetail', { eventId: crypto.randomUUID() });
  await capture('event-removed');
});

test.describe('long content', () => {
  test.use({
    companySpec: {
      users: [{ key: 'lead', name: 'Maria Fernanda Albuquerque de Vasconcelos' }],
      events: [
        {
          key: 'long',
          name: 'International Conference on Sustainable Harbour Logistics and Closing Gala Dinner',
          venueName: 'Metropolitan Exhibition and Convention Centre, East Wing',
          address: '1450 Avenida das Nações Unidas, Building C, Level 2',
          referencePoint:
            'Use the service road behind the multi-storey car park, then ring at the second blue gate.',
        },
      ],
    },
  });

  test('long names and an expired session', async ({ phone, server, company, capture }) => {
    await capture('agenda-long');
    await phone.page.getByTestId('event-card').click();
    await server.revokeTokens(company.getUser('lead').id);
    await phone.getButton('Check in').click();
    await expect(phone.getButton('Sign in')).toBeVisible();
    await capture('event-detail-long');
  });
});

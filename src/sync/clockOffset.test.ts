import { createTestApi, holdResponses, installFakeTimers, startPhone } from '../../dev/testing/syncFixture';

installFakeTimers();

const HOUR_MS = 3_600_000;

describe('the clock', () => {
  it.each([-5 * HOUR_MS, 100 * 24 * HOUR_MS])(
    "stamps an offline scan with the server's time when the phone is off by %i ms",
    async (errorMs) => {
      const phone = await startPhone(createTestApi(), {
        prepare: ({ services }) => services.clock.advance(errorMs),
      });
      phone.services.network.set(false);
      await phone.restart();

      await phone.scanItem(1);

      expect(phone.session.view.getLine('event-1', 'item-1')?.updatedAt).toBe(new Date().toISOString());
    },
  );

  it('keeps a correct clock when a response is slow', async () => {
    const phone = await startPhone(createTestApi());
    const releasePull = holdResponses(phone.server, '/sync/pull');
    const sync = phone.session.syncNow();
    await jest.advanceTimersByTimeAsync(20_000);

    releasePull();
    await sync;

    expect(phone.session.getNowMs()).toBe(Date.now());
  });
});

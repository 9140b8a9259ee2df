import {
  createEventRecords,
  createTestApi,
  installFakeTimers,
  settleWork,
  startPhone,
} from '../../dev/testing/syncFixture';

installFakeTimers();

/** Five versions of 10 items each, one page a version. */
function createPagedApi() {
  const api = createTestApi({ records: {}, pageSize: 10 });
  const { items } = createEventRecords(50);
  for (let start = 0; start < items.length; start += 10)
    api.putRecords({ items: items.slice(start, start + 10) });
  return api;
}

describe('first sync', () => {
  it('reports the records received, and is done only after the last page', async () => {
    const phone = await startPhone(createPagedApi(), {
      prepare: ({ services }) => services.network.set(false),
    });
    const progress = new Set<string>();
    phone.session.status.subscribe((status) =>
      progress.add(`${status.firstSyncRecordCount} ${status.isFirstSyncDone}`),
    );

    phone.services.network.set(true);
    await settleWork();

    expect([...progress]).toEqual([...[0, 12, 22, 32, 42, 52].map((count) => `${count} false`), '52 true']);
  });

  it('saves each bucket once, and the cursor last', async () => {
    const phone = await startPhone(createPagedApi(), {
      prepare: ({ services }) => services.network.set(false),
    });
    phone.services.appState.set(false);
    const setMany = jest.spyOn(phone.store, 'setMany');

    phone.services.network.set(true);
    await settleWork();

    expect(setMany.mock.calls.flatMap(([entries]) => Object.keys(entries))).toEqual([
      expect.stringMatching(/:items:0$/),
      expect.stringMatching(/:crew:0$/),
      'checkpoint',
    ]);
  });

  it('resumes after the last page that arrived', async () => {
    const api = createPagedApi();
    const phone = await startPhone(api, {
      prepare({ server }) {
        server.httpAdapter = (config) => {
          if (api.requests.length === 2) api.failNextRequests(1, 500);
          return api.connection.httpAdapter(config);
        };
      },
    });

    await phone.session.syncNow();

    expect(api.requests.slice(0, 4).map((request) => request.params)).toEqual(
      [0, 2, 3, 3].map((since) => ({ since, isFullSync: true })),
    );
    expect(phone.session.view.getItems()).toHaveLength(50);
  });
});

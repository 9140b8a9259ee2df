import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { createApiClient } from './apiClient';
import { createSignInApi } from './signInApi';

function createClients(httpAdapter: AxiosAdapter) {
  const openSocket = jest.fn();
  const server = { baseUrl: 'https://roadcase.test/api', httpAdapter, openSocket };
  const options = {
    getToken: () => 'token-1',
    onUnauthorized: jest.fn(),
    signal: new AbortController().signal,
  };
  return { api: createApiClient(server, options), signInApi: createSignInApi(server), openSocket };
}

const failWithStatus =
  (status: number, data: string): AxiosAdapter =>
  (config) =>
    Promise.reject(
      new AxiosError('failed', 'ERR_BAD_RESPONSE', config, null, {
        status,
        statusText: '',
        headers: {},
        config,
        data,
      }),
    );

it('gives every request a timeout', async () => {
  const configs: InternalAxiosRequestConfig[] = [];
  const { api, signInApi } = createClients((config) => {
    configs.push(config);
    return failWithStatus(500, '')(config);
  });

  const results = await Promise.allSettled([
    api.pull(0, true),
    api.push({ userId: 'user-1', deviceId: 'device-1', operations: [] }),
    api.uploadPhoto('photo-1', 'incident-1', new Blob([])),
    api.downloadPhoto('photo-1'),
    api.getItemHistory('item-1'),
    api.changePassword({ newPassword: 'new password' }),
    signInApi.logIn('ana@example.com', 'password'),
    signInApi.requestCode('ana@example.com', 'en'),
    signInApi.verifyCode('ana@example.com', '123456'),
  ]);

  expect(configs.filter((config) => Number(config.timeout) > 0)).toHaveLength(results.length);
});

it.each([
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'network'],
])('reports %s as %s', async (code, kind) => {
  const { api } = createClients((config) => Promise.reject(new AxiosError('failed', code, config)));

  await expect(api.pull(0, true)).rejects.toMatchObject({ kind, status: null });
});

it.each([
  ['an error response', 429, '{"code":"rate_limited","message":"Wait."}', 'rate_limited'],
  ["a proxy's error page", 502, '<html>Bad gateway</html>', null],
])('reports the status and code of %s', async (_name, status, data, code) => {
  const { api } = createClients(failWithStatus(status, data));

  await expect(api.pull(0, true)).rejects.toMatchObject({ kind: 'http', status, code });
});

it("asks for the sign-in code in the app's language", async () => {
  const httpAdapter = jest.fn(failWithStatus(429, ''));

  await expect(
    createClients(httpAdapter).signInApi.requestCode('ana@example.com', 'pt-BR'),
  ).rejects.toThrow();

  expect(httpAdapter.mock.calls[0]?.[0].headers.get('Accept-Language')).toBe('pt-BR');
});

it('opens a secure socket for an https server, with no token in its address', () => {
  const { api, openSocket } = createClients(jest.fn());

  api.openLiveSocket({ onVersion: jest.fn(), onClose: jest.fn() });

  expect(openSocket).toHaveBeenCalledWith('wss://roadcase.test/api/sync/live', expect.anything());
});

import type { PhotoFormPart } from '../services/deviceTypes';
import type { ServerConnection, SocketConnection } from '../services/types';
import { hasStatus, HTTP_STATUS } from './ApiError';
import { sendRequest, type ApiRequest } from './sendRequest';
import type {
  HistoryPage,
  PasswordChange,
  PhotoResponse,
  PullResponse,
  PushRequest,
  PushResponse,
  SessionResponse,
} from './types';

/** A timeout covers the whole transfer, so these let the largest body pass a slow mobile link. */
const SYNC_TIMEOUT_MS = 60_000;
const PHOTO_TIMEOUT_MS = 120_000;

const BAD_TOKEN_CLOSE_CODE = 4401;

export interface LiveHandlers {
  onVersion(version: number): void;
  onClose(): void;
}

export interface ApiClient {
  /** `isFullSync` marks each page of a pull that began at zero, for which the server omits expired records. */
  pull(since: number, isFullSync: boolean): Promise<PullResponse>;
  push(request: PushRequest): Promise<PushResponse>;
  openLiveSocket(handlers: LiveHandlers): Pick<SocketConnection, 'close'>;
  uploadPhoto(photoId: string, incidentId: string, file: PhotoFormPart): Promise<void>;
  downloadPhoto(photoId: string): Promise<Uint8Array>;
  getItemHistory(itemId: string, cursor?: string): Promise<HistoryPage>;
  changePassword(change: PasswordChange): Promise<SessionResponse>;
}

export interface ApiClientOptions {
  getToken: () => string;
  /** Called when the server refuses the current token, and not for one that has been replaced since. */
  onUnauthorized: () => void;
  signal: AbortSignal;
}

function parseVersion(message: string): number | null {
  try {
    const { version } = JSON.parse(message) as { version?: unknown };
    return typeof version === 'number' ? version : null;
  } catch {
    // A message only announces a pull, and the next cycle pulls without one.
    return null;
  }
}

/** The routes that take one user's token. */
export function createApiClient(
  server: ServerConnection,
  { getToken, onUnauthorized, signal }: ApiClientOptions,
): ApiClient {
  function reportRefusal(token: string): void {
    if (token === getToken()) onUnauthorized();
  }

  async function sendWithToken<Body>(request: ApiRequest<Body>): Promise<Body> {
    const token = getToken();
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    try {
      return await sendRequest(server, { ...request, headers, signal });
    } catch (error) {
      if (hasStatus(error, HTTP_STATUS.unauthorized)) reportRefusal(token);
      throw error;
    }
  }

  return {
    pull: (since, isFullSync) =>
      sendWithToken<PullResponse>({
        method: 'GET',
        url: '/sync/pull',
        params: { since, isFullSync },
        timeout: SYNC_TIMEOUT_MS,
        requiredField: 'cursor',
      }),
    push: (data) =>
      sendWithToken<PushResponse>({
        method: 'POST',
        url: '/sync/push',
        data,
        timeout: SYNC_TIMEOUT_MS,
        requiredField: 'results',
      }),
    openLiveSocket(handlers) {
      const token = getToken();
      const socket = server.openSocket(`${server.baseUrl.replace(/^http/, 'ws')}/sync/live`, {
        onOpen: () => socket.send(JSON.stringify({ token })),
        onMessage(message) {
          const version = parseVersion(message);
          if (version !== null) handlers.onVersion(version);
        },
        onClose(code) {
          if (code === BAD_TOKEN_CLOSE_CODE) reportRefusal(token);
          handlers.onClose();
        },
      });
      return socket;
    },
    async uploadPhoto(photoId, incidentId, file) {
      const form = new FormData();
      form.append('id', photoId);
      form.append('incidentId', incidentId);
      // React Native's FormData takes `{ uri, name, type }`, which the DOM's types do not declare.
      form.append('file', file as Blob);
      await sendWithToken<PhotoResponse>({
        method: 'POST',
        url: '/photos',
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: PHOTO_TIMEOUT_MS,
        requiredField: 'uri',
      });
    },
    downloadPhoto: async (photoId) =>
      new Uint8Array(
        await sendWithToken<ArrayBuffer>({
          method: 'GET',
          url: `/photos/${photoId}`,
          responseType: 'arraybuffer',
          timeout: PHOTO_TIMEOUT_MS,
        }),
      ),
    getItemHistory: (itemId, cursor) =>
      sendWithToken<HistoryPage>({
        method: 'GET',
        url: `/items/${itemId}/history`,
        params: { cursor },
        requiredField: 'entries',
      }),
    changePassword: (data) =>
      sendWithToken<SessionResponse>({ method: 'POST', url: '/auth/password', data, requiredField: 'token' }),
  };
}

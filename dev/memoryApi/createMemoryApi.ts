import { toTimestamp } from '../../src/domain/action';
import type { RecordSet, User } from '../../src/domain/records';
import type { RecordView } from '../../src/domain/recordView';
import type { PasswordChange, PhotoResponse, PullResponse, PushRequest } from '../../src/shared/api/types';
import type { ServerConnection } from '../../src/shared/services/types';
import { createFlag } from '../fakes/flag';
import { gateServerConnection } from '../fakes/networkGate';
import { createMemoryAccounts, type MemoryAccount, type MemoryAccounts } from './accounts';
import { createAdapter, HttpError, type MemoryRequest } from './http';
import { getItemHistory } from './itemHistory';
import { createLiveSockets } from './liveSockets';
import { createPushHandler, type PushHandler } from './pushHandler';
import { createVersionedRecords } from './versionedRecords';

export interface MemoryApiOptions {
  /** Each account is also a crew record. */
  accounts: MemoryAccount[];
  records?: Partial<RecordSet>;
  getTimeMs?: () => number;
  pageSize?: number;
}

export interface MemoryApi
  extends
    Pick<MemoryAccounts, 'getLastCode' | 'createToken' | 'revokeTokens' | 'setAccountActive'>,
    Pick<PushHandler, 'operations' | 'rejectNextOperation'> {
  connection: ServerConnection;
  view: RecordView;
  requests: MemoryRequest[];
  /** Uploaded files by photo id. */
  photos: Map<string, ArrayBuffer>;
  /** A back-office edit. */
  putRecords: (records: Partial<RecordSet>) => void;
  setReachable: (isReachable: boolean) => void;
  /** Answers the next `count` requests, or those to `path`, with `status`. */
  failNextRequests: (count: number, status: number, path?: string) => void;
  /** Changes the sync epoch. With `records`, it first replaces all records, as a database restore does. */
  resetEpoch: (records?: Partial<RecordSet>) => void;
}

/** One company's server in memory, for the app's tests. */
export function createMemoryApi(options: MemoryApiOptions): MemoryApi {
  const { getTimeMs = () => Date.now(), pageSize = 5_000 } = options;
  const sockets = createLiveSockets(
    (token) => accounts.findUser(token) !== undefined,
    () => records.getVersion(),
  );
  const accounts = createMemoryAccounts(options.accounts, sockets.notifySockets);
  const records = createVersionedRecords(sockets.notifySockets);
  const push = createPushHandler(records);
  const isReachable = createFlag(true);
  const requests: MemoryRequest[] = [];
  const photos = new Map<string, ArrayBuffer>();
  const plannedFailures: { count: number; status: number; path?: string }[] = [];
  let epochNumber = 1;

  function putInitialRecords(initialRecords: Partial<RecordSet> = {}): void {
    const crew = options.accounts.map(({ user: { id, name, role } }) => ({ id, name, role }));
    records.put({ ...initialRecords, crew: [...crew, ...(initialRecords.crew ?? [])] });
  }

  function pull(user: User, since: number): PullResponse {
    const page = records.getPage(user.id, since, pageSize);
    return { ...page, serverTime: toTimestamp(getTimeMs()), syncEpoch: `epoch-${epochNumber}` };
  }

  async function storePhoto(form: FormData): Promise<PhotoResponse> {
    const photoId = form.get('id') as string;
    const incident = records.view.getIncident(form.get('incidentId') as string);
    if (!incident) throw new HttpError(404, 'not_found');
    photos.set(photoId, await (form.get('file') as Blob).arrayBuffer());
    const photoUris = incident.photoIds.filter((id) => photos.has(id)).map((id) => `/photos/${id}`);
    records.put({ incidents: [{ ...incident, photoUris }] });
    return { id: photoId, uri: `/photos/${photoId}` };
  }

  // The casts below trust the app's own client to send each route's body.
  function handleUserRequest(user: User, { path, params, body }: MemoryRequest): unknown {
    if (path === '/sync/pull') return pull(user, Number(params.since));
    if (path === '/sync/push') return push.handlePush(user, body as PushRequest);
    if (path === '/auth/password') return accounts.changePassword(user, body as PasswordChange);
    if (path === '/photos') return storePhoto(body as FormData);
    const historyItemId = /^\/items\/(.+)\/history$/.exec(path)?.[1];
    if (historyItemId) return getItemHistory(records.view, push.operations, historyItemId);
    const photo = photos.get(path.replace('/photos/', ''));
    if (photo) return photo;
    throw new HttpError(404, 'not_found');
  }

  function handleRequest(request: MemoryRequest): unknown {
    requests.push(request);
    const failure = plannedFailures.find(
      ({ count, path = request.path }) => count > 0 && path === request.path,
    );
    if (failure) {
      failure.count -= 1;
      throw new HttpError(failure.status, 'planned_failure');
    }
    const signInBody = request.body as { email: string; password: string; code: string };
    if (request.path === '/auth/login') return accounts.logIn(signInBody);
    if (request.path === '/auth/code/request') return accounts.requestCode(signInBody);
    if (request.path === '/auth/code/verify') return accounts.verifyCode(signInBody);
    const user = accounts.findUser(request.token);
    if (!user) throw new HttpError(401, 'invalid_token');
    return handleUserRequest(user, request);
  }

  putInitialRecords(options.records);
  const server = {
    baseUrl: 'http://roadcase.test',
    httpAdapter: createAdapter(handleRequest),
    openSocket: sockets.openSocket,
  };
  return {
    connection: gateServerConnection(server, isReachable),
    view: records.view,
    requests,
    photos,
    operations: push.operations,
    rejectNextOperation: push.rejectNextOperation,
    getLastCode: accounts.getLastCode,
    createToken: accounts.createToken,
    revokeTokens: accounts.revokeTokens,
    setAccountActive: accounts.setAccountActive,
    putRecords: records.put,
    setReachable: isReachable.set,
    failNextRequests: (count, status, path) => plannedFailures.push({ count, status, path }),
    resetEpoch(restoredRecords) {
      epochNumber += 1;
      if (!restoredRecords) return records.put({});
      records.clear();
      push.clear();
      putInitialRecords(restoredRecords);
    },
  };
}

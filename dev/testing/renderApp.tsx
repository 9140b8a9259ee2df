import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import type { RecordSet, User } from '../../src/domain/records';
import type { RootRoutes } from '../../src/shared/routes';
import { createAccountManager } from '../../src/sync/accountManager';
import type { Session } from '../../src/sync/session';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { createMemoryApi, type MemoryApi } from '../memoryApi/createMemoryApi';
import { AppProbe } from '../preview/AppProbe';
import { createPreviewControls, type PreviewControls } from '../preview/previewControls';
import { createUser } from './factories';

export const TEST_PASSWORD = 'test-password';
/** Saturday 13 March 2027 at noon, in the local time zone. */
export const DEFAULT_NOW_MS = new Date('2027-03-13T12:00').getTime();

export interface RenderOptions {
  /** The default is `createUser()`. */
  user?: User;
  /** Further accounts. All have `TEST_PASSWORD`. */
  otherUsers?: User[];
  /** The server's records. */
  records?: Partial<RecordSet>;
  isSignedIn?: boolean;
  /** The constant time of the phone and the server. `services.clock.advance` shifts only the phone's. */
  nowMs?: number;
  /** Runs after the first sync and before the first render. */
  prepare?: (services: FakeServices, api: MemoryApi) => void;
}

export interface RenderedApp {
  api: MemoryApi;
  services: PreviewControls;
  user: User;
  getSession: () => Session;
  navigate: <Name extends keyof RootRoutes>(name: Name, params?: RootRoutes[Name]) => Promise<void>;
}

/** Leaves the phone as an earlier launch does: signed in, with the first sync stored. */
async function storeSignIn(services: FakeServices, user: User): Promise<void> {
  const accounts = createAccountManager(services);
  await accounts.signInWithPassword(user.email, TEST_PASSWORD);
  const state = accounts.state.getState();
  if (state.kind === 'signedIn') await state.session.syncNow();
  await accounts.stop();
}

function requireValue<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new Error(`The app has no ${name} yet.`);
  return value;
}

/** Renders the whole app on the fakes and the in-memory API, and waits until it is idle. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const { user = createUser(), otherUsers = [], records, isSignedIn = true, prepare } = options;
  const accounts = [user, ...otherUsers].map((account) => ({ user: account, password: TEST_PASSWORD }));
  const getTimeMs = (): number => options.nowMs ?? DEFAULT_NOW_MS;
  const api = createMemoryApi({ accounts, records, getTimeMs });
  const services = createPreviewControls(createFakeServices({ server: api.connection, getTimeMs }));
  if (isSignedIn) await storeSignIn(services, user);
  prepare?.(services, api);

  render(
    <App services={services}>
      <AppProbe controls={services} />
    </App>,
  );
  const getSnapshot = services.app.getState;
  await waitFor(() => requireValue(getSnapshot().accounts, 'account manager'));
  await act(async () => getSnapshot().session?.syncNow());

  return {
    api,
    services,
    user,
    getSession: () => requireValue(getSnapshot().session, 'session'),
    async navigate(name, params) {
      const navigate = await waitFor(() => requireValue(getSnapshot().navigate, 'navigator'));
      await act(() => Promise.resolve(navigate(name, params)));
    },
  };
}

/** Renders the app and opens one screen. For a tab, pass `'Tabs'` and `{ screen }`. */
export async function renderScreen<Name extends keyof RootRoutes>(
  name: Name,
  params: RootRoutes[Name],
  options?: RenderOptions,
): Promise<RenderedApp> {
  const app = await renderApp(options);
  await app.navigate(name, params);
  return app;
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Preferences } from '../../src/shared/preferences/preferenceStorage';
import type { RootRoutes } from '../../src/shared/routes';
import type { AccountManager } from '../../src/sync/accountManager';
import type { Session } from '../../src/sync/session';
import { createFlag, type Flag } from '../fakes/flag';
import type { FakeServices } from '../fakes/services';

/** What `AppProbe` reads from inside the running app. */
export interface AppSnapshot {
  accounts: AccountManager | null;
  session: Session | null;
  updatePreferences: ((changes: Partial<Preferences>) => Promise<void>) | null;
  /** The event of the topmost screen that has one. */
  openEventId: string | null;
  /** Null until the navigator is mounted. */
  navigate: (<Name extends keyof RootRoutes>(name: Name, params?: RootRoutes[Name]) => void) | null;
}

/** What the dev panel and the end-to-end tests control. */
export interface PreviewControls extends FakeServices {
  app: StoreApi<AppSnapshot>;
  /** While true, a component inside the app throws during render. */
  hasRenderError: Flag;
}

declare global {
  /** Set by the page that runs the app. */
  var previewControls: PreviewControls | undefined;
  /** Set by an end-to-end test before the page loads. */
  var previewSettings: { apiUrl: string } | undefined;
}

export function createPreviewControls(services: FakeServices): PreviewControls {
  return {
    ...services,
    app: createStore<AppSnapshot>(() => ({
      accounts: null,
      session: null,
      updatePreferences: null,
      openEventId: null,
      navigate: null,
    })),
    hasRenderError: createFlag(false),
  };
}

import type { SessionResponse, User } from '../shared/api/types';
import type { SyncServices } from '../shared/services/types';
import { filterKeys, openDatabase, openUserDatabase, parseStoredJson } from './database';
import { countPendingUploads, loadUploads } from './uploads';

const CREDENTIALS_KEY = 'credentials';
const DEVICE_ID_KEY = 'deviceId';
const USER_KEY_PREFIX = 'user:';

export interface WaitingUploads {
  userId: string;
  name: string;
  email: string;
  uploadCount: number;
}

/** What the phone knows outside any one user's database. Only the secure store holds a token. */
export interface DeviceAccounts {
  getDeviceId(): Promise<string>;
  loadCredentials(): Promise<SessionResponse | null>;
  saveCredentials(credentials: SessionResponse): Promise<void>;
  removeCredentials(): Promise<void>;
  /** Also removes each user without pending uploads, so call it only while nobody is signed in. */
  getWaitingUploads(): Promise<WaitingUploads[]>;
}

export function openDeviceAccounts(services: SyncServices): DeviceAccounts {
  const database = openDatabase(services.openStore('accounts'));

  async function countUserUploads(userId: string): Promise<number> {
    const userDatabase = openUserDatabase(services, userId);
    return countPendingUploads(await loadUploads(userDatabase, await userDatabase.getKeys()));
  }

  return {
    async getDeviceId() {
      const [entry] = await database.read([DEVICE_ID_KEY]);
      if (entry) return entry[1];
      const deviceId = services.createId();
      await database.write({ [DEVICE_ID_KEY]: deviceId });
      return deviceId;
    },
    async loadCredentials() {
      const text = await services.secureStore.getItem(CREDENTIALS_KEY);
      const credentials = text === null ? undefined : parseStoredJson<SessionResponse>(text);
      if (!credentials) return null;
      const [userEntry] = await database.read([USER_KEY_PREFIX + credentials.user.id]);
      if (userEntry) return credentials;
      // The iOS keychain outlives an uninstall, so these are from a previous installation.
      await services.secureStore.removeItem(CREDENTIALS_KEY);
      return null;
    },
    async saveCredentials(credentials) {
      await database.write({ [USER_KEY_PREFIX + credentials.user.id]: JSON.stringify(credentials.user) });
      await services.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    },
    removeCredentials: () => services.secureStore.removeItem(CREDENTIALS_KEY),
    async getWaitingUploads() {
      const waitingUploads: WaitingUploads[] = [];
      for (const [key, text] of await database.read(filterKeys(await database.getKeys(), USER_KEY_PREFIX))) {
        const user = parseStoredJson<User>(text);
        const uploadCount = user ? await countUserUploads(user.id) : 0;
        if (user && uploadCount > 0) {
          waitingUploads.push({ userId: user.id, name: user.name, email: user.email, uploadCount });
        } else {
          await database.remove([key]);
        }
      }
      return waitingUploads;
    },
  };
}

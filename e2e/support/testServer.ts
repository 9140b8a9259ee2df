import { expect, type APIRequestContext } from '@playwright/test';

import type { components } from '../../src/shared/api/schema';
import { API_URL } from './environment';

type Schemas = components['schemas'];

/** Each `key` is the test's own name for a record, and the default of its `name`. */
export interface CompanySpec {
  timeZone?: string;
  /** The default is three users, with the keys `lead`, `crew` and `warehouse`. */
  users?: { key: string; name?: string; role?: Schemas['User']['role']; hasPassword?: boolean }[];
  items?: ({ key: string; caseKey?: string } & Partial<
    Pick<Schemas['Item'], 'name' | 'category' | 'qrCode' | 'nfcUid' | 'rfidEpc' | 'isCase' | 'status'>
  >)[];
  events?: ({
    key: string;
    crewKeys?: string[];
    lines?: { itemKey: string; stage?: Schemas['PickLine']['stage'] }[];
  } & Partial<Omit<Schemas['Event'], 'id' | 'companyId' | 'crewIds' | 'deleted'>>)[];
}

export interface TestUser extends Pick<Schemas['User'], 'id' | 'name' | 'role' | 'email'> {
  password: string;
  token: string;
}

interface CompanyResponse {
  companyId: string;
  users: Record<string, TestUser>;
  itemIds: Record<string, string>;
  eventIds: Record<string, string>;
}

type RecordKind =
  | 'attendance'
  | 'events'
  | 'incidents'
  | 'items'
  | 'lines'
  | 'movements'
  | 'operations'
  | 'orders'
  | 'photos'
  | 'punches'
  | 'scanEvents'
  | 'scanReversals';

export interface Company {
  id: string;
  getUser(key: string): TestUser;
  getItemId(key: string): string;
  getEventId(key: string): string;
  /** The company's rows in the database, with camelCase columns. */
  getRecords(kind: RecordKind): Promise<Record<string, unknown>[]>;
  /** Pushes one operation as another phone of that user, and expects the server to accept it. */
  pushOperation(userKey: string, records: Omit<Schemas['Operation'], 'id'>): Promise<void>;
}

export interface TestServer {
  createCompany(spec?: CompanySpec): Promise<Company>;
  /** A copy of the development seed. Item keys are QR codes, and event keys are names. */
  createDemoCompany(timeZone?: string): Promise<Company>;
  /** Waits for the last code that was emailed to `email`. */
  getSignInCode(email: string): Promise<string>;
  revokeTokens(userId: string): Promise<void>;
}

function getByKey<Value>(values: Record<string, Value>, key: string): Value {
  const value = values[key];
  if (value === undefined) throw new Error(`The company has no record with the key "${key}".`);
  return value;
}

export function createTestServer(request: APIRequestContext): TestServer {
  async function fetchJson<Body>(path: string, options?: Parameters<typeof request.fetch>[1]): Promise<Body> {
    const response = await request.fetch(API_URL + path, { ...options, failOnStatusCode: true });
    return (await response.json()) as Body;
  }

  async function postCompany(path: string, data: CompanySpec): Promise<Company> {
    const { companyId, users, itemIds, eventIds } = await fetchJson<CompanyResponse>(path, {
      method: 'POST',
      data,
    });
    return {
      id: companyId,
      getUser: (key) => getByKey(users, key),
      getItemId: (key) => getByKey(itemIds, key),
      getEventId: (key) => getByKey(eventIds, key),
      getRecords: (kind) => fetchJson(`/dev/companies/${companyId}/records/${kind}`),
      async pushOperation(userKey, records) {
        const { id: userId, token } = getByKey(users, userKey);
        const { results } = await fetchJson<Schemas['PushResponse']>('/sync/push', {
          method: 'POST',
          headers: { Authorization: `Bearer ${token}` },
          data: {
            userId,
            deviceId: crypto.randomUUID(),
            operations: [{ id: crypto.randomUUID(), ...records }],
          },
        });
        expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
      },
    };
  }

  return {
    createCompany: (spec = {}) => postCompany('/dev/companies', spec),
    createDemoCompany: (timeZone = 'UTC') => postCompany('/dev/companies/demo', { timeZone }),
    async getSignInCode(email) {
      const path = `/dev/sign-in-code?email=${encodeURIComponent(email)}`;
      await expect(() => fetchJson(path)).toPass();
      return (await fetchJson<{ code: string }>(path)).code;
    },
    async revokeTokens(userId) {
      await request.post(`${API_URL}/dev/users/${userId}/revoke-tokens`, { failOnStatusCode: true });
    },
  };
}

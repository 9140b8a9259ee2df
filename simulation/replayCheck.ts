import type { AxiosResponse } from 'axios';

import type { PushRequest, PushResponse } from '../src/shared/api/types';
import type { Ledger } from './ledger';
import type { RealServer } from './realServer';

/** Calls `sendPush` and returns its response. */
export type ReplayCheck = (
  request: PushRequest,
  sendPush: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

/** Reports a repeated operation that gets other results, and a push of only such operations that writes. */
export function createReplayCheck(server: RealServer, token: string, ledger: Ledger): ReplayCheck {
  const resultsByOperationId = new Map<string, string>();

  return async ({ operations }, sendPush) => {
    const isReplay = operations.every(({ id }) => resultsByOperationId.has(id));
    const previousVersion = isReplay ? await server.getVersion(token) : null;
    const response = await sendPush();
    if (isReplay && (await server.getVersion(token)) !== previousVersion) {
      ledger.violations.push(`A repeated push changed the company's version: ${JSON.stringify(operations)}`);
    }

    const body = JSON.parse(response.data as string) as PushResponse;
    for (const { id } of operations) {
      const results = JSON.stringify(body.results.filter(({ operationId }) => operationId === id));
      const firstResults = resultsByOperationId.get(id) ?? results;
      if (results !== firstResults)
        ledger.violations.push(`An operation got ${results} after ${firstResults}.`);
      resultsByOperationId.set(id, firstResults);
    }
    return response;
  };
}

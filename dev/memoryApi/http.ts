import { AxiosError, type AxiosAdapter } from 'axios';

export interface MemoryRequest {
  method: string;
  path: string;
  token: string | null;
  params: Record<string, unknown>;
  /** Parsed JSON, or the `FormData` of an upload. */
  body: unknown;
}

/** Thrown by a route to answer with an `ErrorResponse`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`The request failed with code=${code}.`);
  }
}

/** `handleRequest` returns the response's body. JSON passes through text, so no object is shared with the app. */
export function createAdapter(handleRequest: (request: MemoryRequest) => unknown): AxiosAdapter {
  return async (config) => {
    const authorization = config.headers.get('Authorization');
    const response = { statusText: '', headers: {}, config };
    try {
      const body = await handleRequest({
        method: config.method?.toUpperCase() ?? 'GET',
        path: config.url ?? '',
        token: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
        params: (config.params ?? {}) as Record<string, unknown>,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      });
      const data = config.responseType === 'arraybuffer' ? body : JSON.stringify(body ?? null);
      return { ...response, status: 200, data };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const data = JSON.stringify({ code: error.code, message: error.message });
      const errorResponse = { ...response, status: error.status, data };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
  };
}

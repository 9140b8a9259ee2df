import axios, { AxiosError, type AxiosRequestConfig } from 'axios';

import type { ServerConnection } from '../services/types';
import { ApiError } from './ApiError';
import type { ErrorResponse } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest<Body> extends AxiosRequestConfig {
  method: 'GET' | 'POST';
  url: string;
  /** A field that every valid response has. It tells the API's answer from a captive portal's 200. */
  requiredField?: keyof Body & string;
}

function toApiError(error: AxiosError<Partial<ErrorResponse> | null>, route: string): ApiError {
  if (error.response) {
    const { status, data } = error.response;
    return new ApiError('http', `${route} returned ${status}: ${data?.message ?? error.message}`, {
      status,
      code: data?.code,
    });
  }
  const kind = error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
  return new ApiError(kind, `${route} got no response: ${error.message}`);
}

/** Resolves to the response's body, and rejects with an `ApiError`. */
export async function sendRequest<Body>(
  server: ServerConnection,
  { requiredField, ...config }: ApiRequest<Body>,
): Promise<Body> {
  const route = `${config.method} ${config.url}`;
  const { data } = await axios
    .request<Body>({
      baseURL: server.baseUrl,
      adapter: server.httpAdapter,
      timeout: DEFAULT_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      ...config,
    })
    .catch((error: unknown) => {
      throw axios.isAxiosError<Partial<ErrorResponse> | null>(error) ? toApiError(error, route) : error;
    });
  if (requiredField && data?.[requiredField] === undefined) {
    throw new ApiError('invalidResponse', `The response to ${route} has no field "${requiredField}".`);
  }
  return data;
}

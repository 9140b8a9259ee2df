export type ApiErrorKind = 'network' | 'timeout' | 'http' | 'invalidResponse';

export const HTTP_STATUS = {
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  contentTooLarge: 413,
  unsupportedMediaType: 415,
  unprocessableContent: 422,
  tooManyRequests: 429,
} as const;

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** The HTTP status; null unless `kind` is `http`. */
  readonly status: number | null;
  /** `ErrorResponse.code`; null when the body has none, as in a proxy's error page. */
  readonly code: string | null;

  constructor(kind: ApiErrorKind, message: string, response: { status?: number; code?: string } = {}) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = response.status ?? null;
    this.code = response.code ?? null;
  }
}

/** True when no answer came from the API. A captive portal's page counts as no answer. */
export function isUnreachable(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'http';
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}

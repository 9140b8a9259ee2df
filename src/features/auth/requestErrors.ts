import { ApiError, hasStatus, HTTP_STATUS, isUnreachable } from '../../shared/api/ApiError';

export type RequestFailure = 'wrongCredentials' | 'unreachable' | 'rateLimited' | 'server' | 'storage';

export function classifyRequestError(error: unknown): RequestFailure {
  // An account request fails outside the API only when its result cannot be stored.
  if (!(error instanceof ApiError)) return 'storage';
  if (isUnreachable(error)) return 'unreachable';
  if (hasStatus(error, HTTP_STATUS.tooManyRequests)) return 'rateLimited';
  const { unauthorized, forbidden, unprocessableContent } = HTTP_STATUS;
  return hasStatus(error, unauthorized, forbidden, unprocessableContent) ? 'wrongCredentials' : 'server';
}

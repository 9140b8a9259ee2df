import type { ServerConnection } from '../services/types';
import { sendRequest } from './sendRequest';
import type { SessionResponse } from './types';

export interface SignInApi {
  logIn(email: string, password: string): Promise<SessionResponse>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SessionResponse>;
}

const normalizeEmail = (email: string): string => email.trim().toLowerCase();

/** The routes that take no token. */
export function createSignInApi(server: ServerConnection): SignInApi {
  const requestSession = (url: string, data: object): Promise<SessionResponse> =>
    sendRequest<SessionResponse>(server, { method: 'POST', url, data, requiredField: 'token' });

  return {
    logIn: (email, password) => requestSession('/auth/login', { email: normalizeEmail(email), password }),
    requestCode: (email) =>
      sendRequest<void>(server, {
        method: 'POST',
        url: '/auth/code/request',
        data: { email: normalizeEmail(email) },
      }),
    verifyCode: (email, code) =>
      requestSession('/auth/code/verify', { email: normalizeEmail(email), code: code.trim() }),
  };
}

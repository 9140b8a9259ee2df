import type { ServerConnection } from '../services/types';
import { sendRequest } from './sendRequest';
import type { SessionResponse } from './types';

export interface SignInApi {
  logIn(email: string, password: string): Promise<SessionResponse>;
  /** `language` is the BCP 47 tag for the email's text. */
  requestCode(email: string, language: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SessionResponse>;
}

const normalizeEmail = (email: string): string => email.trim().toLowerCase();

/** The routes that take no token. */
export function createSignInApi(server: ServerConnection): SignInApi {
  const requestSession = (url: string, data: object): Promise<SessionResponse> =>
    sendRequest<SessionResponse>(server, { method: 'POST', url, data, requiredField: 'token' });

  return {
    logIn: (email, password) => requestSession('/auth/login', { email: normalizeEmail(email), password }),
    requestCode: (email, language) =>
      sendRequest<void>(server, {
        method: 'POST',
        url: '/auth/code/request',
        data: { email: normalizeEmail(email) },
        headers: { 'Accept-Language': language },
      }),
    verifyCode: (email, code) =>
      requestSession('/auth/code/verify', { email: normalizeEmail(email), code: code.trim() }),
  };
}

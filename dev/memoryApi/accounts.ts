import type { PasswordChange, SessionResponse, User } from '../../src/shared/api/types';
import { HttpError } from './http';

export interface MemoryAccount {
  user: User;
  password?: string;
}

interface AccountRecord extends MemoryAccount {
  isActive: boolean;
  code?: string;
}

export interface MemoryAccounts {
  findUser(token: string | null): User | undefined;
  logIn(body: { email: string; password: string }): SessionResponse;
  requestCode(body: { email: string }): void;
  verifyCode(body: { email: string; code: string }): SessionResponse;
  changePassword(user: User, change: PasswordChange): SessionResponse;
  getLastCode: (email: string) => string;
  createToken: (userId: string) => string;
  revokeTokens: (userId: string) => void;
  setAccountActive: (userId: string, isActive: boolean) => void;
}

export function createMemoryAccounts(initialAccounts: MemoryAccount[], onRevoke: () => void): MemoryAccounts {
  const accounts = initialAccounts.map((account): AccountRecord => ({ ...account, isActive: true }));
  const accountsByToken = new Map<string, AccountRecord>();
  let tokenCount = 0;

  const findByEmail = (email: string): AccountRecord | undefined =>
    accounts.find((account) => account.isActive && account.user.email === email);

  function getAccount(userId: string): AccountRecord {
    const account = accounts.find(({ user }) => user.id === userId);
    if (!account) throw new Error(`No account has userId=${userId}.`);
    return account;
  }

  function startSession(account: AccountRecord): SessionResponse {
    const token = `token-${++tokenCount}`;
    accountsByToken.set(token, account);
    return { token, user: { ...account.user, hasPassword: account.password !== undefined } };
  }

  function consumeCode(account: AccountRecord, code: string | null | undefined): boolean {
    if (!code || account.code !== code) return false;
    account.code = undefined;
    return true;
  }

  function revokeTokens(userId: string): void {
    for (const [token, { user }] of accountsByToken) if (user.id === userId) accountsByToken.delete(token);
    onRevoke();
  }

  return {
    findUser: (token) => accountsByToken.get(token ?? '')?.user,
    logIn({ email, password }) {
      const account = findByEmail(email);
      if (!account || account.password !== password) throw new HttpError(401, 'invalid_credentials');
      return startSession(account);
    },
    requestCode({ email }) {
      const account = findByEmail(email);
      if (account) account.code = String(100_000 + Math.floor(Math.random() * 900_000));
    },
    verifyCode({ email, code }) {
      const account = findByEmail(email);
      if (!account || !consumeCode(account, code)) throw new HttpError(401, 'invalid_code');
      return startSession(account);
    },
    changePassword(user, { newPassword, currentPassword, code }) {
      const account = getAccount(user.id);
      const isProven = currentPassword ? currentPassword === account.password : consumeCode(account, code);
      if (!isProven) throw new HttpError(403, currentPassword ? 'wrong_password' : 'invalid_code');
      account.password = newPassword;
      revokeTokens(user.id);
      return startSession(account);
    },
    getLastCode(email) {
      const code = findByEmail(email)?.code;
      if (!code) throw new Error(`No code is waiting for email=${email}.`);
      return code;
    },
    createToken: (userId) => startSession(getAccount(userId)).token,
    revokeTokens,
    setAccountActive(userId, isActive) {
      getAccount(userId).isActive = isActive;
      if (!isActive) revokeTokens(userId);
    },
  };
}

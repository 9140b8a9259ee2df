import { createContext, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../shared/hooks/useRequiredContext';
import type { AccountManager, AccountState } from './accountManager';
import { SessionContext } from './SessionContext';

const AccountContext = createContext<AccountManager | null>(null);
AccountContext.displayName = 'AccountContext';

export interface AccountProviderProps {
  accounts: AccountManager;
  children: ReactNode;
}

/** Restores the account when it mounts, and stops its session when it unmounts. */
export function AccountProvider({ accounts, children }: AccountProviderProps): ReactNode {
  const state = useStore(accounts.state);
  useEffect(() => {
    void accounts.restore();
    return () => void accounts.stop();
  }, [accounts]);

  return (
    <AccountContext value={accounts}>
      <SessionContext value={state.kind === 'signedIn' ? state.session : null}>{children}</SessionContext>
    </AccountContext>
  );
}

export function useAccounts(): AccountManager {
  return useRequiredContext(AccountContext);
}

export function useAccountState(): AccountState {
  return useStore(useAccounts().state);
}

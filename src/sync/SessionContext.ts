import { createContext } from 'react';

import { useRequiredContext } from '../shared/hooks/useRequiredContext';
import type { Session } from './session';

export const SessionContext = createContext<Session | null>(null);
SessionContext.displayName = 'SessionContext';

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}

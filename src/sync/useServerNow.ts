import { useNow } from '../shared/hooks/useNow';
import { useSession } from './SessionContext';

/** Returns the server-corrected time, for comparison with records. Re-renders the caller every `intervalMs`. */
export function useServerNow(intervalMs?: number): number {
  useNow(intervalMs);
  return useSession().getNowMs();
}

import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../shared/hooks/useRequiredContext';
import type { ReaderManager } from './readerManager';
import type { ReaderState } from './readerState';

export const ReaderContext = createContext<ReaderManager | null>(null);
ReaderContext.displayName = 'ReaderContext';

export function useReaderManager(): ReaderManager {
  return useRequiredContext(ReaderContext);
}

export function useReaderState<Selected>(selector: (state: ReaderState) => Selected): Selected {
  return useStore(useReaderManager().store, selector);
}

export function useIsReaderConnected(): boolean {
  return useReaderState((state) => state.connection === 'connected');
}

import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';

import { useServices } from '../shared/services/ServicesContext';
import { ReaderContext } from './ReaderContext';
import { createReaderManager } from './readerManager';

export function ReaderProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const manager = useMemo(() => createReaderManager(services), [services]);
  useEffect(() => manager.start(), [manager]);

  return <ReaderContext value={manager}>{children}</ReaderContext>;
}

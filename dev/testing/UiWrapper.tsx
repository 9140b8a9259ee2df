import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { UiProvider } from '../../src/shared/components/UiProvider';
import { ServicesContext } from '../../src/shared/services/ServicesContext';
import { createFakeServices } from '../fakes/services';
import { createMemoryApi } from '../memoryApi/createMemoryApi';

/** A render wrapper for a shared component that needs no session. Its children appear after an async read. */
export function UiWrapper({ children }: PropsWithChildren): ReactElement {
  const [services] = useState(() =>
    createFakeServices({ server: createMemoryApi({ accounts: [] }).connection }),
  );
  return (
    <ServicesContext value={services}>
      <UiProvider>{children}</UiProvider>
    </ServicesContext>
  );
}

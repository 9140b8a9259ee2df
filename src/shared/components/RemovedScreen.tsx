import type { ReactElement } from 'react';

import { Header } from './Header';
import { RemovedState } from './RemovedState';
import { Screen } from './Screen';

/** Replaces a screen whose record is not on the phone. */
export function RemovedScreen({ title, onBack }: { title: string; onBack: () => void }): ReactElement {
  return (
    <Screen header={<Header title={title} onBack={onBack} />}>
      <RemovedState onBack={onBack} />
    </Screen>
  );
}

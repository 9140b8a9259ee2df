import { createContext } from 'react';

import type { LineEntry } from '../../domain/lineGroups';
import type { CheckStage } from '../../shared/scanTypes';

export interface StageListState {
  eventId: string;
  /** The selected tab. */
  stage: CheckStage;
  query: string;
  onSelectLine: (entry: LineEntry) => void;
  onSelectStage: (stage: CheckStage) => void;
}

export const StageListContext = createContext<StageListState | null>(null);
StageListContext.displayName = 'StageListContext';

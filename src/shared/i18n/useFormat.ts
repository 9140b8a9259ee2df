import { createContext } from 'react';

import { useRequiredContext } from '../hooks/useRequiredContext';
import type { Formatter } from './createFormatter';

export const FormatterContext = createContext<Formatter | null>(null);
FormatterContext.displayName = 'FormatterContext';

export function useFormat(): Formatter {
  return useRequiredContext(FormatterContext);
}

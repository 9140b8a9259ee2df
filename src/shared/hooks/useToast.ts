import { createContext } from 'react';

import type { LabelledAction } from '../components/LinkButton';
import type { Tone } from '../theme/colors';
import { useRequiredContext } from './useRequiredContext';

export interface Toast {
  title: string;
  detail?: string;
  /** Defaults to `success`. */
  tone?: Tone;
  action?: LabelledAction;
}

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);
ToastContext.displayName = 'ToastContext';

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext);
}

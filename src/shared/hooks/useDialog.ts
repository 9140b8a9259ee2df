import { createContext } from 'react';

import type { IconName } from '../components/Icon';
import type { Tone } from '../theme/colors';
import { useRequiredContext } from './useRequiredContext';

export interface AlertOptions {
  title: string;
  message?: string;
  /** `danger` also makes the confirm button red. */
  tone?: Tone;
  icon?: IconName;
}

export interface ConfirmOptions extends AlertOptions {
  confirmLabel: string;
  cancelLabel?: string;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or another dialog replaces this one. */
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  alert: (options: AlertOptions) => Promise<void>;
}

export const DialogContext = createContext<Dialogs | null>(null);
DialogContext.displayName = 'DialogContext';

export function useDialog(): Dialogs {
  return useRequiredContext(DialogContext);
}

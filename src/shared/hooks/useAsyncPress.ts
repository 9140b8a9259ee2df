import { useContext, useRef, useState } from 'react';
import { I18nContext } from 'react-i18next';

import { useToast } from './useToast';

/** May return a promise. */
export type PressHandler = () => unknown;

/** Ignores presses while the promise from `handler` is pending, and shows its rejection as a toast. */
export function useAsyncPress(handler: PressHandler | undefined): { press: () => void; isPending: boolean } {
  // Every row and button calls this hook, and `useTranslation` costs as much as the rest of a button.
  const { i18n } = useContext(I18nContext);
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // The second tap of a double tap can arrive before the state change is rendered.
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function press(): void {
    if (isPendingRef.current) return;
    const result = handler?.();
    if (!(result instanceof Promise)) return;
    updatePending(true);
    result
      .catch(() => showToast({ tone: 'danger', title: i18n.t('errors.unexpected') }))
      .finally(() => updatePending(false));
  }

  return { press, isPending };
}

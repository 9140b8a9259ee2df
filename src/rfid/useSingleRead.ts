import { useEffect, useRef } from 'react';

import { SINGLE_READ_POWER_DBM } from './radio';
import { listenForNearestTag, type SingleReadHandlers } from './singleRead';
import { useRadio } from './useRadio';

/** Reports the nearest tag once per trigger pull, while the screen is focused and the app in the foreground. */
export function useSingleRead({ isEnabled, ...handlers }: SingleReadHandlers & { isEnabled: boolean }): void {
  // A pull outlasts a render, so it must not hold the handlers of the render in which it began.
  const latestHandlers = useRef(handlers);
  useEffect(() => {
    latestHandlers.current = handlers;
  });

  useRadio(isEnabled ? { powerDbm: SINGLE_READ_POWER_DBM } : null, (finishPull) =>
    listenForNearestTag(finishPull, {
      onRead: (epc) => latestHandlers.current.onRead(epc),
      onMiss: () => latestHandlers.current.onMiss(),
    }),
  );
}

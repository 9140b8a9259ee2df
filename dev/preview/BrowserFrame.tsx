import { useState, type ReactElement } from 'react';

import { PanelLayout } from '../panel/PanelLayout';
import type { PreviewControls } from './previewControls';

/** A frame gives the app a phone-sized window, so its modals never cover the panel. */
export function BrowserFrame(): ReactElement {
  const [controls, setControls] = useState<PreviewControls | null>(null);
  return (
    <PanelLayout controls={controls}>
      <iframe
        title="Roadcase"
        src="?panel=off"
        style={{ flex: 1, minHeight: 0, border: 0 }}
        onLoad={({ currentTarget }) =>
          setControls(currentTarget.contentWindow?.window.previewControls ?? null)
        }
      />
    </PanelLayout>
  );
}

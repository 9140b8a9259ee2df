import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { createServerConnection } from '../../src/adapters/server';
import { App } from '../../src/App';
import { createFakeServices } from '../fakes/services';
import { PanelLayout } from '../panel/PanelLayout';
import { AppProbe } from './AppProbe';
import { BrowserFrame } from './BrowserFrame';
import { createPreviewControls, type PreviewControls } from './previewControls';

const DEV_SERVER_URL = 'http://127.0.0.1:8000';

// The navigator hides a covered screen with `display: none` in a browser. A phone keeps the screen's size, and a
// list without a size renders all its rows.
const COVERED_SCREEN_CSS =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';

function createControls(): PreviewControls {
  const services = createFakeServices({
    server: createServerConnection(globalThis.previewSettings?.apiUrl ?? DEV_SERVER_URL),
    // The prefix keeps this entry's data apart from the production entry's in a development build.
    createStore: (name) => createAsyncStorage(`preview-${name}`),
    createId: randomUUID,
  });
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  services.system.languageTags = [locale];
  services.system.is24HourClock = !hour12;
  return createPreviewControls(services);
}

/** In a browser, `/` is the panel beside a frame, and `/?panel=off` is the app alone, which that frame loads. */
export function createPreviewRoot(): ComponentType {
  const query = Platform.OS === 'web' ? new URLSearchParams(location.search) : null;
  if (query && query.get('panel') !== 'off') return BrowserFrame;

  const controls = createControls();
  controls.network.set(query?.get('network') !== 'off');
  globalThis.previewControls = controls;

  return function PreviewRoot() {
    const app = (
      <App services={controls}>
        <AppProbe controls={controls} />
      </App>
    );
    if (!query) return <PanelLayout controls={controls}>{app}</PanelLayout>;
    return (
      <>
        <style>{COVERED_SCREEN_CSS}</style>
        {app}
      </>
    );
  };
}

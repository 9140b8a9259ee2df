import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { parseApiUrl } from './src/adapters/apiUrl';
import { appState } from './src/adapters/appState';
import { createBleTransport } from './src/adapters/ble';
import { camera } from './src/adapters/camera';
import { createCues } from './src/adapters/cues';
import { location } from './src/adapters/location';
import { network } from './src/adapters/network';
import { createNfcService } from './src/adapters/nfc';
import { photos } from './src/adapters/photos';
import { secureStore } from './src/adapters/secureStore';
import { createServerConnection } from './src/adapters/server';
import { system } from './src/adapters/system';
import { App } from './src/App';
import type { Services } from './src/shared/services/types';

const services: Services = {
  server: createServerConnection(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)),
  openStore: createAsyncStorage,
  secureStore,
  network,
  appState,
  photos,
  camera,
  nfc: createNfcService(),
  ble: createBleTransport(),
  location,
  cues: createCues(),
  system,
  getTimeMs: () => Date.now(),
  createId: randomUUID,
};

registerRootComponent(() => createElement(App, { services }));

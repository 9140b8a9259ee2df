import type { Services } from '../../src/shared/services/types';
import { createSimulatedReader } from '../simulatedReader/createSimulatedReader';
import { createFakeCamera, type FakeCamera } from './camera';
import { createFakeCues, type FakeCues } from './cues';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNfc, type FakeNfc } from './nfc';
import { createFakePushGateway, type FakePushGateway } from './pushGateway';
import { createFakeSyncServices, type FakeServicesOptions, type FakeSyncServices } from './syncServices';
import { createFakeSystem, type FakeSystem } from './system';

/** `Services` with the controls of each fake. */
export interface FakeServices extends FakeSyncServices, Pick<Services, 'ble'> {
  camera: FakeCamera;
  nfc: FakeNfc;
  location: FakeLocation;
  cues: FakeCues;
  system: FakeSystem;
  pushGateway: FakePushGateway;
  /** Controls the simulated reader behind `ble`. */
  reader: ReturnType<typeof createSimulatedReader>['controls'];
}

export function createFakeServices(options: FakeServicesOptions): FakeServices {
  const { transport, controls } = createSimulatedReader();
  return {
    ...createFakeSyncServices(options),
    camera: createFakeCamera(),
    nfc: createFakeNfc(),
    ble: transport,
    reader: controls,
    location: createFakeLocation(),
    cues: createFakeCues(),
    system: createFakeSystem(),
    pushGateway: createFakePushGateway(),
  };
}

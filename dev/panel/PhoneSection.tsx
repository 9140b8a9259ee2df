import type { ReactElement } from 'react';

import { PanelButton, PanelRow, PanelSection, PanelSwitch, type SectionProps } from './panelParts';

export function PhoneSection({ controls }: SectionProps): ReactElement {
  return (
    <PanelSection title="Phone">
      <PanelSwitch label="Online" flag={controls.network} />
      <PanelSwitch label="App in the foreground" flag={controls.appState} />
      <PanelSwitch label="Camera permission" flag={controls.camera.isPermitted} />
      <PanelSwitch label="Photo permission" flag={controls.photos.isPermitted} />
      <PanelSwitch label="Location permission" flag={controls.location.isPermitted} />
      <PanelSwitch label="Slow location" flag={controls.location.isSlow} />
      <PanelSwitch label="Has NFC" flag={controls.nfc.isSupported} />
      <PanelSwitch label="NFC switched on" flag={controls.nfc.isEnabled} />
      <PanelSwitch label="Render error" flag={controls.hasRenderError} />
      <PanelRow>
        <PanelButton label="Fail the next write" onPress={() => controls.storage.failCalls('setMany')} />
      </PanelRow>
    </PanelSection>
  );
}

import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { Item } from '../../src/domain/records';
import type { RecordView } from '../../src/domain/recordView';
import type { Session } from '../../src/sync/session';
import { useFlag } from '../preview/useFlag';
import { PanelButton, PanelInput, PanelNote, PanelRow, PanelSection, type SectionProps } from './panelParts';

const MAX_ROW_COUNT = 150;
const UNKNOWN_QR_CODE = 'NEW0001';
const UNKNOWN_NFC_UID = '04FFEEDDCCBBAA';

/** A query searches the whole catalogue, so that an item outside the open event can be presented. */
function listItems(view: RecordView, eventId: string | null, query: string): Item[] {
  const items =
    eventId && !query
      ? view.getEventLines(eventId).flatMap(({ itemId }) => view.getItem(itemId) ?? [])
      : view.getItems();
  return items
    .filter(({ name, qrCode }) => `${name} ${qrCode ?? ''}`.toLowerCase().includes(query.toLowerCase()))
    .sort((first, second) => (first.qrCode ?? '').localeCompare(second.qrCode ?? ''))
    .slice(0, MAX_ROW_COUNT);
}

function LabelList({ controls, session }: SectionProps & { session: Session }): ReactElement {
  const { camera, nfc } = controls;
  const { openEventId } = useStore(controls.app);
  const { view } = useStore(session.viewState);
  const isCameraActive = useFlag(camera.isActive);
  const isNfcReading = useFlag(nfc.isReading);
  const [text, setText] = useState('');
  const getStage = (itemId: string): string | undefined =>
    openEventId ? view.getLine(openEventId, itemId)?.stage : undefined;

  const renderQrButton = (label: string, code: string): ReactElement => (
    <PanelButton
      label={label}
      isDisabled={!isCameraActive || !code}
      onPress={() => camera.presentCode(code)}
    />
  );
  const renderNfcButton = (label: string, uid: string): ReactElement => (
    <PanelButton label={label} isDisabled={!isNfcReading || !uid} onPress={() => nfc.tapTag(uid)} />
  );

  return (
    <PanelSection title={`Labels: ${(openEventId && view.getEvent(openEventId)?.name) ?? 'catalogue'}`}>
      <PanelNote>Open Camera or NFC in the app, then press a code to present it.</PanelNote>
      <PanelInput placeholder="Search the catalogue, or type any code" value={text} onChangeText={setText} />
      <PanelRow>
        {renderQrButton('Text as QR', text)}
        {renderNfcButton('Text as NFC', text)}
        {renderQrButton('Unknown QR', UNKNOWN_QR_CODE)}
        {renderNfcButton('Unknown NFC', UNKNOWN_NFC_UID)}
      </PanelRow>
      <ScrollView nestedScrollEnabled style={{ maxHeight: 260 }} contentContainerStyle={{ gap: 4 }}>
        {listItems(view, openEventId, text.trim()).map(({ id, name, qrCode, nfcUid }) => (
          <PanelRow key={id} label={[name, getStage(id)].filter(Boolean).join(' · ')}>
            {nfcUid && renderNfcButton('NFC', nfcUid)}
            {qrCode && renderQrButton(qrCode, qrCode)}
          </PanelRow>
        ))}
      </ScrollView>
    </PanelSection>
  );
}

export function LabelSection({ controls }: SectionProps): ReactElement | null {
  const { session } = useStore(controls.app);
  return session && <LabelList controls={controls} session={session} />;
}

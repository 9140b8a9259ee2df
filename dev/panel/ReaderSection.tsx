import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { ScrollView, Switch } from 'react-native';
import { useStore } from 'zustand';

import type { Item } from '../../src/domain/records';
import { filterItems } from '../../src/domain/search';
import { MAX_SWEEP_TAG_COUNT } from '../../src/rfid/tagCollector';
import { createTags } from '../simulatedReader/tags';
import { PanelButton, PanelInput, PanelNote, PanelRow, PanelSection, type SectionProps } from './panelParts';

const MAX_ROW_COUNT = 60;
/** Within range of a sweep and out of range of RFID single. */
const SHELF_RSSI_DBM = -66;
const NEAREST_RSSI_DBM = -30;
const OUT_OF_RANGE_RSSI_DBM = -84;
const STEP_DB = 6;
const BATTERY_STEP_PERCENT = 35;

function renderSwitch(label: string, value: boolean, onChange: (value: boolean) => void): ReactElement {
  return (
    <PanelRow label={label}>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </PanelRow>
  );
}

export function ReaderSection({ controls }: SectionProps): ReactElement {
  const { reader } = controls;
  const state = useSyncExternalStore(reader.subscribe, reader.getState);
  const { session, openEventId } = useStore(controls.app);
  const [query, setQuery] = useState('');

  const view = session?.view;
  const catalogue = view?.getItems() ?? [];
  const eventItems = openEventId
    ? (view?.getEventLines(openEventId) ?? []).flatMap(({ itemId }) => view?.getItem(itemId) ?? [])
    : [];
  const listedItems = filterItems(query || !openEventId ? catalogue : eventItems, query).filter(
    (item) => item.rfidEpc,
  );
  const rssiByEpc = new Map(state.tags.map(({ epc, rssiDbm }) => [epc, rssiDbm]));

  function putInRange(items: readonly Item[]): void {
    reader.setTags(
      items.flatMap(({ rfidEpc }) => (rfidEpc ? { epc: rfidEpc, rssiDbm: SHELF_RSSI_DBM } : [])),
    );
  }

  function moveTag(epc: string, stepDb: number): void {
    const rssiDbm = Math.min((rssiByEpc.get(epc) ?? SHELF_RSSI_DBM) + stepDb, NEAREST_RSSI_DBM);
    const otherTags = state.tags.filter((tag) => tag.epc !== epc);
    reader.setTags(rssiDbm > OUT_OF_RANGE_RSSI_DBM ? [...otherTags, { epc, rssiDbm }] : otherTags);
  }

  const addUnknownTags = (count: number): void =>
    reader.setTags([...state.tags, ...createTags(count, SHELF_RSSI_DBM)]);
  const linkStatus = state.isInventoryRunning ? 'reading' : 'connected';

  return (
    <PanelSection title={`RFID reader: ${state.isConnected ? linkStatus : 'not connected'}`}>
      <PanelNote>Pair it in Settings. RFID single needs a tag at −60 dBm or nearer.</PanelNote>
      {renderSwitch('Hold trigger', state.isTriggerPressed, reader.setTrigger)}
      <PanelRow label={`Tags in range: ${state.tags.length}`}>
        <PanelButton label="None" onPress={() => reader.setTags([])} />
      </PanelRow>
      <PanelRow>
        <PanelButton label="This event" isDisabled={!openEventId} onPress={() => putInRange(eventItems)} />
        <PanelButton label="Catalogue" onPress={() => putInRange(catalogue)} />
        <PanelButton label="+2 unknown" onPress={() => addUnknownTags(2)} />
        <PanelButton label="Past the cap" onPress={() => addUnknownTags(MAX_SWEEP_TAG_COUNT + 1)} />
      </PanelRow>
      <PanelInput placeholder="Search tagged items" value={query} onChangeText={setQuery} />
      <ScrollView nestedScrollEnabled style={{ maxHeight: 180 }} contentContainerStyle={{ gap: 4 }}>
        {listedItems.slice(0, MAX_ROW_COUNT).map(({ id, name, qrCode, rfidEpc }) => {
          const epc = rfidEpc ?? '';
          const distance = rssiByEpc.has(epc) ? `${rssiByEpc.get(epc)} dBm` : 'out of range';
          return (
            <PanelRow key={id} label={`${name}\n${qrCode ?? epc} · ${distance}`}>
              <PanelButton
                label="Farther"
                isDisabled={!rssiByEpc.has(epc)}
                onPress={() => moveTag(epc, -STEP_DB)}
              />
              <PanelButton label="Nearer" onPress={() => moveTag(epc, STEP_DB)} />
            </PanelRow>
          );
        })}
      </ScrollView>
      <PanelRow label={`Battery: ${state.batteryPercent} %`}>
        <PanelButton
          label="Drain"
          onPress={() => reader.setBatteryPercent(Math.max(state.batteryPercent - BATTERY_STEP_PERCENT, 0))}
        />
        <PanelButton label="Charge" onPress={() => reader.setBatteryPercent(100)} />
      </PanelRow>
      <PanelRow>
        <PanelButton label="Drop the link" isDisabled={!state.isConnected} onPress={reader.dropLink} />
        <PanelButton label="Overheat" isDisabled={!state.isInventoryRunning} onPress={reader.overheat} />
      </PanelRow>
      {renderSwitch('Reader switched on', state.isPoweredOn, reader.setPoweredOn)}
      {renderSwitch('Reader refuses connections', state.isRefusingConnections, reader.setRefusingConnections)}
      {renderSwitch('Bluetooth on', state.bluetoothState === 'on', (isOn) =>
        reader.setBluetoothState(isOn ? 'on' : 'off'),
      )}
      {renderSwitch('Bluetooth permitted', state.permission === 'granted', (isPermitted) =>
        reader.setPermission(isPermitted ? 'granted' : 'denied'),
      )}
    </PanelSection>
  );
}

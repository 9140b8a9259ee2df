import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelRow, PanelSection, type SectionProps } from './panelParts';

export function NoticeSection({ controls }: SectionProps): ReactElement {
  const { session, openEventId, navigate } = useStore(controls.app);

  function emitMessage(): void {
    const events = [...(session?.view.getEvents() ?? [])];
    const event = events.find(({ id }) => id === openEventId) ?? events[0];
    controls.pushGateway.emitMessage({
      title: event?.name ?? 'Test message',
      body: 'The material list has changed.',
      eventId: event?.id,
    });
  }

  return (
    <PanelSection title="Notices">
      <PanelRow>
        <PanelButton label="Send a push message" isDisabled={!navigate} onPress={emitMessage} />
      </PanelRow>
    </PanelSection>
  );
}

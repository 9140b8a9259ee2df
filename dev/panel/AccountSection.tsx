import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import logins from '../logins.json';
import { PanelButton, PanelNote, PanelRow, PanelSection, type SectionProps } from './panelParts';

export function AccountSection({ controls }: SectionProps): ReactElement | null {
  const { accounts, session } = useStore(controls.app);
  const [errorText, setErrorText] = useState<string | null>(null);
  if (!accounts || session) return null;

  const signIn = (email: string, password: string): void => {
    setErrorText(null);
    accounts.signInWithPassword(email, password).catch((error: unknown) => setErrorText(String(error)));
  };

  return (
    <PanelSection title="Test logins">
      {logins.map(({ email, password, role }) => (
        <PanelRow key={email} label={`${email}\n${password}`}>
          <PanelButton label={`Sign in as ${role}`} onPress={() => signIn(email, password)} />
        </PanelRow>
      ))}
      <PanelNote>{errorText ?? 'An emailed code appears in the terminal that runs the server.'}</PanelNote>
    </PanelSection>
  );
}

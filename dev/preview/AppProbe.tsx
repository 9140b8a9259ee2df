import { CommonActions, NavigationContainerRefContext, type NavigationState } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { usePreferences } from '../../src/shared/preferences/usePreferences';
import type { RootRoutes } from '../../src/shared/routes';
import { useAccounts, useAccountState } from '../../src/sync/AccountProvider';
import type { PreviewControls } from './previewControls';
import { useFlag } from './useFlag';

function findOpenEventId(state: NavigationState | undefined): string | null {
  const eventIds = (state?.routes ?? []).flatMap(({ params }) =>
    params && 'eventId' in params && typeof params.eventId === 'string' ? [params.eventId] : [],
  );
  return eventIds.at(-1) ?? null;
}

/** Publishes the app's account, preferences and navigation state to `controls.app`. */
export function AppProbe({ controls }: { controls: PreviewControls }): null {
  const accounts = useAccounts();
  const accountState = useAccountState();
  const { updatePreferences } = usePreferences();
  const navigation = useContext(NavigationContainerRefContext);
  const session = accountState.kind === 'signedIn' ? accountState.session : null;

  useEffect(
    () => controls.app.setState({ accounts, session, updatePreferences }),
    [controls, accounts, session, updatePreferences],
  );

  useEffect(() => {
    if (!navigation) return undefined;
    const navigate = (name: keyof RootRoutes, params?: object): void =>
      navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
    const publishState = (): void => {
      const state = navigation.isReady() ? navigation.getRootState() : undefined;
      controls.app.setState({ openEventId: findOpenEventId(state), navigate: state ? navigate : null });
    };
    publishState();
    return navigation.addListener('state', publishState);
  }, [controls, navigation]);

  if (useFlag(controls.hasRenderError)) throw new Error('Injected render error.');
  return null;
}

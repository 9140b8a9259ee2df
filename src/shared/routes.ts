import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CheckStage, CodeRead, ReadMethod, ScanTarget } from './scanTypes';

export type TabRoutes = {
  Agenda: undefined;
  Equipment: undefined;
  Scan: undefined;
  Clock: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  EventDetail: { eventId: string };
  GearStillOut: undefined;
  Attendance: { eventId: string };

  MaterialCheck: { eventId: string; stage?: CheckStage };
  MissingItems: { eventId: string };
  CaseView: { target: ScanTarget; caseId: string; method: ReadMethod };
  Sweep: { target: ScanTarget };

  ReaderPairing: undefined;
  LocateItem: { itemId?: string };

  ItemDetail: { itemId: string };
  /** `read` prefills the code; the screen goes back after the save. */
  RegisterItem: { read?: CodeRead };
  /** The screen asks for whichever of the item and the code is absent. */
  AttachLabel: { itemId?: string; read?: CodeRead };

  Dispatches: undefined;
  NewDispatch: undefined;
  DispatchDetail: { movementId: string };

  Incidents: undefined;
  IncidentDetail: { incidentId: string };
  NewIncident: { itemId?: string; eventId?: string };

  Maintenance: undefined;
  MaintenanceReturn: { itemId: string };

  NeedsAttention: undefined;
  ChangePassword: undefined;
  SignInAgain: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // React Navigation types `useNavigation` through this namespace and an interface that adds no members.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}

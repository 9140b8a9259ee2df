import { IncidentDetailScreen } from '../../features/incidents/IncidentDetailScreen';
import { IncidentsScreen } from '../../features/incidents/IncidentsScreen';
import { NewIncidentScreen } from '../../features/incidents/NewIncidentScreen';
import { MaintenanceReturnScreen } from '../../features/maintenance/MaintenanceReturnScreen';
import { MaintenanceScreen } from '../../features/maintenance/MaintenanceScreen';
import { Stack } from '../navigators';

export const incidentsScreens = (
  <Stack.Group>
    <Stack.Screen name="Incidents" component={IncidentsScreen} />
    <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
    <Stack.Screen name="NewIncident" component={NewIncidentScreen} />
    <Stack.Screen name="Maintenance" component={MaintenanceScreen} />
    <Stack.Screen name="MaintenanceReturn" component={MaintenanceReturnScreen} />
  </Stack.Group>
);

import { AgendaScreen } from '../../features/agenda/AgendaScreen';
import { EventDetailScreen } from '../../features/agenda/EventDetailScreen';
import { GearStillOutScreen } from '../../features/agenda/GearStillOutScreen';
import { AttendanceScreen } from '../../features/attendance/AttendanceScreen';
import { Stack, Tab } from '../navigators';

export const agendaTab = <Tab.Screen name="Agenda" component={AgendaScreen} />;

export const agendaScreens = (
  <Stack.Group>
    <Stack.Screen name="EventDetail" component={EventDetailScreen} />
    <Stack.Screen name="GearStillOut" component={GearStillOutScreen} />
    <Stack.Screen name="Attendance" component={AttendanceScreen} />
  </Stack.Group>
);

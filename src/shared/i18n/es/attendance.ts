import type { Translation } from '../translation';

export const attendance: Translation['attendance'] = {
  title: 'Asistencia',
  crew: 'Personal',
  notMarked: 'Sin marcar',
  checkedIn: 'Llegó · {{time}}',
  markedByYou: 'Lo marcaste tú · {{time}}',
  markedBy: 'Lo marcó {{name}} · {{time}}',
  markRestPresent: 'El resto, presentes',
  notPermittedTitle: 'Para el responsable del evento',
  notPermittedMessage: 'Solo un responsable asignado a este evento puede pasar lista.',
};

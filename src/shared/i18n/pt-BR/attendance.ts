import type { Translation } from '../translation';

export const attendance: Translation['attendance'] = {
  title: 'Presença',
  crew: 'Equipe',
  notMarked: 'Sem marcação',
  checkedIn: 'Check-in · {{time}}',
  markedByYou: 'Marcado por você · {{time}}',
  markedBy: 'Marcado por {{name}} · {{time}}',
  markRestPresent: 'Demais presentes',
  notPermittedTitle: 'Para o líder do evento',
  notPermittedMessage: 'Só um líder escalado neste evento pode marcar presença.',
};

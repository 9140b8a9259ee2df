export const attendance = {
  title: 'Attendance',
  crew: 'Crew',
  notMarked: 'Not marked yet',
  checkedIn: 'Checked in · {{time}}',
  markedByYou: 'Marked by you · {{time}}',
  markedBy: 'Marked by {{name}} · {{time}}',
  markRestPresent: 'Mark the rest present',
  notPermittedTitle: 'For this event’s lead',
  notPermittedMessage: 'Only a lead on this event’s crew can mark attendance.',
} as const;

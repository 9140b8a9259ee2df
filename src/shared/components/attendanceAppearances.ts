export const ATTENDANCE_APPEARANCES = {
  present: { tone: 'success', icon: 'account-check-outline' },
  late: { tone: 'warning', icon: 'account-clock-outline' },
  absent: { tone: 'danger', icon: 'account-remove-outline' },
} as const;

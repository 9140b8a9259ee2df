export const PUNCH_APPEARANCES = {
  in: { tone: 'success', icon: 'login' },
  out: { tone: 'warning', icon: 'logout' },
} as const;

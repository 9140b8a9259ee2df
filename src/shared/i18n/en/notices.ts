export const notices = {
  openEvent: 'Opens the event',
  dismiss: 'Dismiss notice',
} as const;

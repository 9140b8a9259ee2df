export const locate = {
  title: 'Locate item',
  mute: 'Mute beeps',
  unmute: 'Unmute beeps',
  outOnJob: 'Out on {{job}}',
  gaugeLabel: 'Signal strength',
  proximity: {
    idle: { title: 'Ready', hint: 'Hold the trigger and turn slowly' },
    noSignal: { title: 'No signal yet', hint: 'Keep holding the trigger and walk the aisles' },
    far: { title: 'Far away', hint: 'Turn slowly and follow the faster beeps' },
    near: { title: 'Getting closer', hint: 'Keep going the way the number rises' },
    veryClose: { title: 'Very close', hint: 'Keep holding the trigger and move slowly' },
  },
  noTag: {
    title: 'This item has no RFID tag',
    message: 'The radar can only find tagged items. Attach a tag when it turns up.',
    action: 'Choose another item',
  },
  picker: {
    searchPlaceholder: 'Search by name or code',
    scan: 'Scan a label',
    notRegistered: 'Not registered: {{code}}',
    emptyTitle: 'No equipment yet',
    emptyMessage: 'Items appear here once the office adds them or you register one.',
  },
} as const;

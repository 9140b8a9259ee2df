export const scan = {
  purpose: 'What a scan does',
  lookUp: {
    mode: 'Look up',
    title: 'Look up an item',
    hint: 'Scan any label',
    emptyTitle: 'Scan any label',
    emptyMessage: 'See what it is, where it has been and whether it can go out.',
  },
  return: {
    mode: 'Return',
    hint: 'Scan gear back in',
    count_one: '{{count, number}} item returned',
    count_other: '{{count, number}} items returned',
    emptyTitle: 'Check gear in from any job',
    emptyMessage: 'Scan items in any order. Each one is returned from the event or dispatch that has it.',
  },
} as const;

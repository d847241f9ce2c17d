export const categories = {
  events: 'Events',
  yard: 'Yard',
  moving: 'Moving',
  cleaning: 'Cleaning',
  assembly: 'Assembly',
  repairs: 'Repairs',
  other: 'Other',
} as const;

export const statuses = {
  Open: 'Open',
  Booked: 'Booked',
  Arrived: 'Arrived',
  InProgress: 'In progress',
  Completed: 'Completed',
  Cancelled: 'Cancelled',
  Expired: 'Expired',
} as const;

import type { statuses as english } from '../en/statuses';
import type { Translation } from '../languages';

export const statuses: Translation<typeof english> = {
  Open: 'खुला',
  Booked: 'बुक हुआ',
  Arrived: 'पहुँच गए',
  InProgress: 'काम जारी',
  Completed: 'पूरा हुआ',
  Cancelled: 'रद्द',
  Expired: 'समय निकला',
};

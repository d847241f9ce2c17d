/** A helper is booked and the money is held. */
export const liveStatuses = ['Booked', 'Arrived', 'InProgress'] as const;
export const endedStatuses = ['Completed', 'Cancelled', 'Expired'] as const;
export const statuses = ['Open', ...liveStatuses, ...endedStatuses] as const;
export const roles = ['customer', 'helper'] as const;
export const actors = [...roles, 'timer', 'operator'] as const;

export type Status = (typeof statuses)[number];
export type Role = (typeof roles)[number];
export type Actor = (typeof actors)[number];

interface Step<Name = Action> {
  action: Name;
  from: readonly Status[];
  by: readonly Actor[];
  /** Absent where the action leaves the status as it is. */
  to?: Status;
  money?: 'hold' | 'release' | 'refund';
}

const steps = [
  { action: 'book', from: ['Open'], by: ['customer'], to: 'Booked', money: 'hold' },
  { action: 'arrive', from: ['Booked'], by: ['helper'], to: 'Arrived' },
  { action: 'start', from: ['Arrived'], by: ['helper'], to: 'InProgress' },
  { action: 'complete', from: ['InProgress'], by: ['customer', 'timer'], to: 'Completed', money: 'release' },
  { action: 'complete', from: liveStatuses, by: ['operator'], to: 'Completed', money: 'release' },
  { action: 'cancel', from: ['Open'], by: ['customer', 'operator'], to: 'Cancelled' },
  { action: 'cancel', from: ['Booked'], by: roles, to: 'Cancelled', money: 'refund' },
  { action: 'cancel', from: liveStatuses, by: ['operator'], to: 'Cancelled', money: 'refund' },
  { action: 'expire', from: ['Open'], by: ['timer'], to: 'Expired' },

  { action: 'offer', from: ['Open'], by: ['helper'] },
  { action: 'pass', from: ['Open'], by: ['helper'] },
  { action: 'answerOffer', from: ['Open'], by: ['customer'] },
  { action: 'correctPin', from: ['Open', 'Booked'], by: ['customer'] },
  { action: 'reschedule', from: ['Booked'], by: roles },
  { action: 'dispute', from: ['Arrived', 'InProgress'], by: roles },
  { action: 'reportWorkDone', from: ['InProgress'], by: ['helper'] },
  { action: 'review', from: ['Completed'], by: ['customer'] },
  { action: 'tip', from: ['Completed'], by: ['customer'] },
  { action: 'bookAgain', from: ['Completed'], by: ['customer'] },
  { action: 'repost', from: ['Cancelled', 'Expired'], by: ['customer'] },
] as const satisfies readonly Step<string>[];

export type Action = (typeof steps)[number]['action'];

/** All that can happen to a job. The server's guards and the app's buttons both read this table. */
export const jobFlow: readonly Step[] = steps;

export const findStep = (actor: Actor, action: Action, status: Status) =>
  jobFlow.find((step) => step.action === action && step.by.includes(actor) && step.from.includes(status));

export const can = (actor: Actor, action: Action, status: Status) =>
  findStep(actor, action, status) !== undefined;

export const isLive = (status: Status) => liveStatuses.some((live) => live === status);

export const otherRole = (role: Role): Role => (role === 'customer' ? 'helper' : 'customer');

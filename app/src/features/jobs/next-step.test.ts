import { can, roles, statuses } from '@oddjobs/core/job-flow';
import { expect, test } from 'vitest';
import { nextStep } from './next-step';

const match = (offer = null, rest = {}) => ({ state: 'Suggested', closed: false, offer, ...rest });
const offer = (state, counterPaise = null) => ({ state, counterPaise });
const booked = (changes = {}) => ({ booking: { helper: { name: 'Ravi Kumar' }, ...changes } });
const cancelledBy = (by) => ({ ...booked(), timeline: [{ status: 'Cancelled', by }] });
const dismissed = (state) => ({ matches: [match(null, { state, closed: true })] });

function stepOf(role, status, { matches = [], transferSent, ...job } = {}) {
  const step = nextStep(
    { role, status, title: 'Weed the pots', booking: null, timeline: [], ...job },
    matches,
    { transferSent },
  );
  return [step.situation, step.turn, step.action];
}

test.each([
  ['Open', 'searching', 'helper', null, {}],
  ['Open', 'searching', 'helper', null, dismissed('Withdrawn')],
  ['Open', 'awaitingOffers', 'helper', null, { matches: [match(offer('Expired'))] }],
  ['Open', 'choosing', 'customer', 'book', { matches: [match(), match(offer('Active'))] }],
  ['Open', 'transferSent', 'operator', null, { matches: [match(offer('Active'))], transferSent: true }],
  ['Booked', 'awaitingArrival', 'helper', null, booked()],
  ['Booked', 'awaitingArrival', 'helper', null, booked({ proposal: { by: 'customer' } })],
  ['Booked', 'answerTime', 'customer', 'reschedule', booked({ proposal: { by: 'helper' } })],
  ['Arrived', 'atTheDoor', 'customer', null, booked()],
  ['InProgress', 'beingDone', 'helper', 'complete', booked()],
  ['InProgress', 'checkWork', 'customer', 'complete', booked({ workDoneAt: 'noon' })],
  ['InProgress', 'disputed', 'operator', 'complete', booked({ dispute: { closedAt: null } })],
  ['Completed', 'toReview', null, 'review', booked({ dispute: { closedAt: 'noon' } })],
  ['Completed', 'finished', null, 'bookAgain', booked({ review: {} })],
  ['Completed', 'finished', null, 'bookAgain', booked({ helper: { name: '' } })],
  ['Cancelled', 'cancelledByYou', null, 'repost', cancelledBy('customer')],
  ['Cancelled', 'cancelledByOther', null, 'repost', cancelledBy('helper')],
  ['Cancelled', 'cancelled', null, null, { ...cancelledBy('operator'), title: '' }],
  ['Expired', 'expired', null, 'repost', {}],
])(
  "a customer's %s job can be %s, in the turn of %s, with the action %s",
  (status, situation, turn, action, job) => {
    expect(stepOf('customer', status, job)).toEqual([situation, turn, action]);
  },
);

test.each([
  ['Open', 'invited', 'helper', 'offer', { matches: [match()] }],
  ['Open', 'offered', 'customer', null, { matches: [match(offer('Active'))] }],
  ['Open', 'countered', 'helper', 'offer', { matches: [match(offer('Active', 400_00))] }],
  [
    'Open',
    'offerDeclined',
    'helper',
    'offer',
    { matches: [match(offer('Declined'), { state: 'Declined' })] },
  ],
  [
    'Open',
    'offerLapsed',
    'helper',
    'offer',
    { matches: [match(offer('Withdrawn'), { state: 'Withdrawn' })] },
  ],
  ['Open', 'passed', null, null, dismissed('Withdrawn')],
  ['Booked', 'notChosen', null, null, dismissed('Declined')],
  ['Completed', 'notChosen', null, null, dismissed('Declined')],
  ['Cancelled', 'cancelled', null, null, dismissed('Declined')],
  ['Expired', 'expired', null, null, dismissed('Declined')],
  ['Booked', 'goToJob', 'helper', 'arrive', booked({ proposal: { by: 'helper' } })],
  ['Booked', 'answerTime', 'helper', 'reschedule', booked({ proposal: { by: 'customer' } })],
  ['Arrived', 'startWork', 'helper', 'start', booked()],
  ['InProgress', 'working', 'helper', 'reportWorkDone', booked()],
  ['InProgress', 'awaitingCompletion', 'customer', null, booked({ workDoneAt: 'noon' })],
  ['Completed', 'earned', null, null, booked()],
  ['Cancelled', 'cancelledByOther', null, null, cancelledBy('customer')],
])(
  "a helper's %s job can be %s, in the turn of %s, with the action %s",
  (status, situation, turn, action, job) => {
    expect(stepOf('helper', status, job)).toEqual([situation, turn, action]);
  },
);

test('no main action is one that the flow would refuse', () => {
  const eager = { ...booked({ proposal: { by: 'helper' } }), matches: [match(offer('Active'))] };
  const refused = roles.flatMap((role) =>
    statuses.filter((status) => {
      const [, , action] = stepOf(role, status, eager);
      return action && !can(role, action, status);
    }),
  );
  expect(refused).toEqual([]);
});

import { expect, test } from 'vitest';
import { moneyWhereabouts } from './money-whereabouts';

test.each([
  ['held', { status: 'Held', releasedPaise: 0, refundedPaise: 0 }, 500_00],
  ['released', { status: 'Released', releasedPaise: 500_00, refundedPaise: 0 }, 500_00],
  ['split', { status: 'Released', releasedPaise: 200_00, refundedPaise: 330_00 }, 200_00],
  ['refunded', { status: 'Refunded', releasedPaise: 0, refundedPaise: 550_00 }, 500_00],
])('each side sees its own amount of money that is %s', (place, state, helpersPaise) => {
  const payment = { amountPaise: 500_00, feePaise: 50_00, ...state };
  expect(moneyWhereabouts(payment, 'customer')).toEqual({ place, ownPaise: 550_00 });
  expect(moneyWhereabouts(payment, 'helper')).toEqual({ place, ownPaise: helpersPaise });
});

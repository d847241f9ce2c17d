import { ledgerGateway } from '@oddjobs/server/payments/ledger-gateway';
import type { Confirmation, PaymentGateway } from '@oddjobs/server/payments/payment-gateway';
import type { PaymentOutcome } from '../../controls';

export interface FakePaymentGateway extends PaymentGateway {
  outcome: PaymentOutcome;
}

/** Plays only the outside world: the money arrives, is refused or times out. The books are the real ones. */
export function createFakePaymentGateway() {
  const gateway: FakePaymentGateway = {
    ...ledgerGateway,
    outcome: 'success',
    takesOnlinePayments: true,
    confirmPayment(_context, order) {
      const receipt = { source: 'demo', reference: order.id, amountPaise: order.totalPaise };
      const answers: Record<PaymentOutcome, Confirmation> = {
        success: { outcome: 'received', receipt },
        failure: { outcome: 'refused' },
        timeout: { outcome: 'timedOut' },
      };
      return Promise.resolve(answers[gateway.outcome]);
    },
  };
  return gateway;
}

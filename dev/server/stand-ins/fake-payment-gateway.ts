import { ledgerGateway } from '@oddjobs/server/payments/ledger-gateway';
import type { Confirmation, PaymentGateway } from '@oddjobs/server/payments/payment-gateway';
import type { PaymentOutcome } from '../../controls';

interface FakePaymentGateway extends PaymentGateway {
  outcome: PaymentOutcome;
}

/** Plays only the outside world: the money arrives, is refused or times out. The books are the real ones. */
export function createFakePaymentGateway() {
  const gateway: FakePaymentGateway = {
    ...ledgerGateway,
    outcome: 'success',
    takesOnlinePayments: true,
    // No bank has this handle or code, so nothing can be paid to it by mistake.
    transferAccount: {
      payeeName: 'Odd Jobs Demo (do not pay)',
      upiId: 'demo@invalid',
      accountNumber: '000000000000',
      ifsc: 'DEMO0000000',
    },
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

/** Refunds that always arrive. Not the default, so that a test can move the clock and still find one due. */
export const sendFakeRefund: PaymentGateway['sendRefund'] = ({ id }) =>
  Promise.resolve({ state: 'Paid', reference: id });

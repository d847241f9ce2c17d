import type { Order } from '@oddjobs/core/api/payments';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../ui/button';
import { Notice } from '../../ui/notice';
import type { TransferClaim } from './data';

const looks = {
  Checking: { tone: 'info', icon: Hourglass },
  Rejected: { tone: 'danger' },
  Recorded: { tone: 'warn' },
} as const;

interface ClaimNoticeProps {
  order: Order;
  claim: TransferClaim;
  action?: Action;
}

/** Where a transfer for an unpaid order stands. One that was recorded, yet paid nothing, is going back. */
export function ClaimNotice({ order, claim: { state, reference, reason }, action }: ClaimNoticeProps) {
  const { t } = useTranslation();
  const lines = [
    t(`money.claim.${state}.message`, { reference }),
    state === 'Checking' && t(`money.claim.then.${order.kind}`),
    reason && t('common.operatorNote', { note: reason }),
  ];
  return (
    <Notice
      {...looks[state]}
      title={t(`money.claim.${state}.title`)}
      message={lines.filter(Boolean).join('\n')}
      action={action}
    />
  );
}

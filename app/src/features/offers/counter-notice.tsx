import type { Offer } from '@oddjobs/core/api/offers';
import type { Role } from '@oddjobs/core/job-flow';
import { formatRupees } from '@oddjobs/core/money';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/notice';

export function CounterNotice({ offer: { counterPaise }, role }: { offer: Offer; role: Role }) {
  const { t } = useTranslation();
  if (counterPaise === null) return null;
  return (
    <Notice
      icon={ArrowLeftRight}
      tone={role === 'helper' ? 'warn' : 'info'}
      message={t(`offers.counter.seenBy.${role}`, { amount: formatRupees(counterPaise) })}
    />
  );
}

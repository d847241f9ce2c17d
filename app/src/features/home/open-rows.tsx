import type { MyMatch } from '@oddjobs/core/api/matching';
import type { MyRequest } from '@oddjobs/core/api/requests';
import { formatRupees } from '@oddjobs/core/money';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pointer from 'lucide-react-native/icons/pointer';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../ui/format';
import { Tag } from '../../ui/tag';
import { JobRow } from './job-row';

const yourTurn = { tone: 'warn', icon: Pointer } as const;

function OffersTag({ request: { matchCount, offerCount } }: { request: MyRequest }) {
  const { t } = useTranslation();
  if (offerCount > 0) return <Tag {...yourTurn} label={t('home.request.offers', { count: offerCount })} />;
  return (
    <Tag icon={Hourglass} label={t(matchCount > 0 ? 'home.request.noOffers' : 'home.request.searching')} />
  );
}

export function OwnRequestRow({ request, unreadMessages }: { request: MyRequest; unreadMessages: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { matchCount, createdAt, budgetPaise } = request;
  return (
    <JobRow
      job={request}
      facts={[matchCount > 0 && t('home.request.helpers', { count: matchCount }), format.ago(createdAt)]}
      paise={budgetPaise}
      tags={<OffersTag request={request} />}
      unreadMessages={unreadMessages}
    />
  );
}

function BidTag({ match: { customerName: name, offerPaise, counterPaise } }: { match: MyMatch }) {
  const { t } = useTranslation();
  if (counterPaise)
    return (
      <Tag {...yourTurn} label={t('home.match.countered', { name, amount: formatRupees(counterPaise) })} />
    );
  if (offerPaise)
    return <Tag icon={Hourglass} label={t('home.match.offered', { amount: formatRupees(offerPaise) })} />;
  return <Tag {...yourTurn} label={t('home.match.invited')} />;
}

export function IncomingRow({ match, unreadMessages }: { match: MyMatch; unreadMessages: number }) {
  const format = useFormat();
  const { locality, distanceKm, preferredStart, budgetPaise } = match;
  return (
    <JobRow
      job={match}
      facts={[
        locality,
        distanceKm !== null && format.distance(distanceKm),
        preferredStart && format.dayAndTime(preferredStart),
      ]}
      paise={budgetPaise}
      tags={<BidTag match={match} />}
      unreadMessages={unreadMessages}
    />
  );
}

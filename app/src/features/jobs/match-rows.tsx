import type { Match } from '@oddjobs/core/api/matching';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Panel } from '../../ui/panel';
import { Tag } from '../../ui/tag';
import { space } from '../../ui/theme';
import { HelperCard } from '../helpers/helper-card';
import { CounterNotice } from '../offers/counter-notice';
import { CustomerAnswers } from '../offers/customer-answers';
import { OfferCost, OfferFacts } from '../offers/offer-facts';
import { OfferTag } from '../offers/offer-tag';
import { ChatButton } from './chat-button';
import type { Bid } from './comparison';

/** A matched helper, with what became of their offer if it has ended. */
export function MatchRow({ match: { id, helper, distanceKm, offer } }: { match: Match }) {
  const navigation = useAppNavigation();
  const openProfile = () => navigation.navigate('HelperProfile', { helperId: helper.id, matchId: id });
  return (
    <HelperCard
      helper={helper}
      distanceKm={distanceKm}
      chevron={false}
      onPress={helper.name ? openProfile : undefined}
    >
      {offer && offer.state !== 'Active' && (
        <Row wrap>
          <Money paise={offer.amountPaise} tone="inkSoft" />
          <OfferTag offer={offer} />
        </Row>
      )}
    </HelperCard>
  );
}

/** `rivals` are the request's other open offers. With none, the footer alone leads to this one. */
export function BidPanel({ bid, rivals }: { bid: Bid; rivals: Bid[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { offer } = bid;
  const isLowest = rivals.length > 0 && rivals.every((rival) => rival.offer.amountPaise > offer.amountPaise);
  return (
    <Panel gap="sm" style={{ paddingVertical: space.xs }}>
      <Stack>
        <MatchRow match={bid} />
        <Row wrap>
          <Money paise={offer.amountPaise} variant="title" />
          {isLowest && <Tag tone="good" label={t('jobs.offers.lowest')} />}
        </Row>
        <OfferCost offer={offer} role="customer" />
      </Stack>
      <OfferFacts offer={offer} />
      <CounterNotice offer={offer} role="customer" />
      <Stack>
        <Row wrap>
          <ChatButton match={bid} />
          {rivals.length > 0 && (
            <Button
              grow
              variant="secondary"
              label={t('offers.view')}
              onPress={() => navigation.navigate('OfferReview', { matchId: bid.id })}
            />
          )}
        </Row>
        <CustomerAnswers offer={offer} requestId={bid.requestId} />
      </Stack>
    </Panel>
  );
}

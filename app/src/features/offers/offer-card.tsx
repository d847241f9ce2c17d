import type { Role } from '@oddjobs/core/job-flow';
import { formatRupees } from '@oddjobs/core/money';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { CounterNotice } from './counter-notice';
import { CustomerAnswers } from './customer-answers';
import { useMakeOffer, type OfferOnRequest } from './data';
import { EndOfferButton } from './end-offer-button';
import { OfferCost, OfferFacts } from './offer-facts';
import { OfferTag } from './offer-tag';
import { repriced, stands } from './terms';

function CustomerActions(subject: OfferOnRequest) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { matchId } = subject.offer;
  return (
    <Stack gap="xs">
      <Button label={t('offers.view')} onPress={() => navigation.navigate('OfferReview', { matchId })} />
      <CustomerAnswers {...subject} />
    </Stack>
  );
}

/** Agrees to the price that the customer suggested, if they did. */
export function AcceptCounterButton({ offer, requestId }: OfferOnRequest) {
  const { t } = useTranslation();
  const { now } = useDevice();
  const { matchId, counterPaise } = offer;
  const agree = useMakeOffer(matchId, requestId);
  if (counterPaise === null) return null;
  return (
    <Button
      grow
      label={t('offers.counter.accept', { amount: formatRupees(counterPaise) })}
      {...agree.state}
      onPress={() => agree.run(repriced(offer, counterPaise, now()))}
    />
  );
}

function HelperActions({ offer, requestId, withoutAccept }: OfferOnRequest & { withoutAccept?: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { matchId } = offer;
  return (
    <Stack gap="xs">
      {!withoutAccept && <AcceptCounterButton offer={offer} requestId={requestId} />}
      <Row wrap gap="none">
        <Button
          grow
          variant="quiet"
          label={t('offers.change')}
          onPress={() => navigation.navigate('MakeOffer', { matchId })}
        />
        <EndOfferButton offer={offer} requestId={requestId} ending="withdraw" />
      </Row>
    </Stack>
  );
}

interface OfferCardProps extends OfferOnRequest {
  role: Role;
  /** For a screen whose footer has the AcceptCounterButton. */
  withoutAccept?: boolean;
}

export function OfferCard({ offer, requestId, role, withoutAccept }: OfferCardProps) {
  const open = offer.state === 'Active';
  const whoseTurn: Role = offer.counterPaise === null ? 'customer' : 'helper';
  const Actions = role === 'customer' ? CustomerActions : HelperActions;
  return (
    <Panel accent={open && role === whoseTurn} style={open && { paddingBottom: space.xs }}>
      <Stack>
        <Row wrap justify="space-between">
          <Money
            paise={offer.amountPaise}
            variant={stands(offer) ? 'title' : 'heading'}
            tone={stands(offer) ? 'ink' : 'inkSoft'}
          />
          <OfferTag offer={offer} />
        </Row>
        {open && <OfferCost offer={offer} role={role} />}
      </Stack>
      {open && (
        <>
          <OfferFacts offer={offer} />
          <CounterNotice offer={offer} role={role} />
          <Actions offer={offer} requestId={requestId} withoutAccept={withoutAccept} />
        </>
      )}
      {offer.state === 'Accepted' && offer.note ? <Text>{offer.note}</Text> : null}
    </Panel>
  );
}

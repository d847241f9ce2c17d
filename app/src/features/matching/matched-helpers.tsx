import type { Match } from '@oddjobs/core/api/matching';
import { formatRupees } from '@oddjobs/core/money';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { SearchingArt } from '../../ui/art/vignettes';
import { Divided, Row, Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { HelperCard } from '../helpers/helper-card';
import { hasActiveOffer } from '../jobs/comparison';
import { MatchReasons } from './match-reasons';

function MatchedHelper({ match: { id, helper, distanceKm, reasons, offer, unreadCount } }: { match: Match }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offered = offer?.state === 'Active';
  return (
    <HelperCard
      helper={helper}
      distanceKm={distanceKm}
      onPress={() => navigation.navigate('HelperProfile', { helperId: helper.id, matchId: id })}
      footer={<MatchReasons role="customer" reasons={reasons} />}
    >
      {(offered || unreadCount > 0) && (
        <Row wrap>
          {offered && (
            <Tag tone="warn" label={t('matching.offered', { amount: formatRupees(offer.amountPaise) })} />
          )}
          {unreadCount > 0 && <Tag tone="info" label={t('matching.unread', { count: unreadCount })} />}
        </Row>
      )}
    </HelperCard>
  );
}

export function MatchedHelpers({ matches }: { matches: Match[] }) {
  const { t } = useTranslation();
  const available = matches.filter(({ closed }) => !closed);
  const offers = available.filter(hasActiveOffer).length;
  if (available.length === 0) {
    return <EmptyState art={SearchingArt} title={t('matching.nobody')} message={t('matching.keepLooking')} />;
  }
  return (
    <Stack gap="sm">
      <Text variant="title" heading={2}>
        {t('matching.found', { count: available.length })}
      </Text>
      <Text tone="inkSoft" aria-live="polite">
        {offers > 0 ? t('matching.offers', { count: offers }) : t('matching.next')}
      </Text>
      <Divided>
        {available.map((match) => (
          <MatchedHelper key={match.id} match={match} />
        ))}
      </Divided>
    </Stack>
  );
}

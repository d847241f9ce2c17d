import type { Offer } from '@oddjobs/core/api/offers';
import type { Role } from '@oddjobs/core/job-flow';
import { formatRupees } from '@oddjobs/core/money';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { Fact } from '../../ui/fact';
import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ifAhead } from './terms';

export function OfferCost({ offer: { feePaise, totalPaise }, role }: { offer: Offer; role: Role }) {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="inkSoft">
      {t(`offers.cost.${role}`, { fee: formatRupees(feePaise), total: formatRupees(totalPaise) })}
    </Text>
  );
}

/** An open offer's note, time and expiry. */
export function OfferFacts({ offer: { note, startsAt, expiresAt } }: { offer: Offer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useDevice().now();
  return (
    <Stack gap="xs">
      {note ? <Text>{note}</Text> : null}
      {startsAt ? (
        <Fact icon={CalendarClock}>
          {t(ifAhead(startsAt, now) ? 'offers.starts' : 'offers.timePassed', {
            when: format.dayAndTime(startsAt),
          })}
        </Fact>
      ) : null}
      <Fact icon={Hourglass}>{t('offers.expires', { when: format.dayAndTime(expiresAt) })}</Fact>
    </Stack>
  );
}

import type { Offer } from '@oddjobs/core/api/offers';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ifAhead } from './terms';

/** An open offer's note, time and expiry. */
export function OfferFacts({ offer: { note, startsAt, expiresAt } }: { offer: Offer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useDevice().now();
  return (
    <Stack gap="xs">
      {note ? <Text>{note}</Text> : null}
      {startsAt ? (
        <Row>
          <Icon icon={CalendarClock} size={16} />
          <Text variant="small">
            {t(ifAhead(startsAt, now) ? 'offers.starts' : 'offers.timePassed', {
              when: format.dayAndTime(startsAt, now),
            })}
          </Text>
        </Row>
      ) : null}
      <Row>
        <Icon icon={Hourglass} size={16} tone="inkSoft" />
        <Text variant="small" tone="inkSoft">
          {t('offers.expires', { when: format.dayAndTime(expiresAt, now) })}
        </Text>
      </Row>
    </Stack>
  );
}

import type { Booking, Job } from '@oddjobs/core/api/jobs';
import { formatRupees } from '@oddjobs/core/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { Face } from '../photos/face';

/** Who did what, and that they are paid. */
export function ReviewIntro({ job, booking: { helper, payment } }: { job: Job; booking: Booking }) {
  const { t } = useTranslation();
  return (
    <Row gap="md">
      <Face size="lg" person={helper} />
      <Stack grow gap="xs">
        <Stack>
          <Text variant="heading">{helper.name || t('common.formerNeighbour')}</Text>
          <Text variant="small" tone="inkSoft">
            {job.title || t('common.removedRequest')}
          </Text>
        </Stack>
        <Tag
          tone="good"
          icon={CircleCheck}
          label={t('reviews.paid', { amount: formatRupees(payment.releasedPaise) })}
        />
      </Stack>
    </Row>
  );
}

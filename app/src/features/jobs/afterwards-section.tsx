import type { Booking, Job } from '@oddjobs/core/api/jobs';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Stars } from '../../ui/stars';
import { Text } from '../../ui/text';
import { awaitsReview, canEditReview, canTip } from './afterwards';
import { useTransferSent } from './data';
import { Fact } from '../../ui/fact';
import { useOtherName } from './other-person';

/** A completed job's review, and what its customer can still do that the footer doesn't offer. */
export function AfterwardsSection({ job, booking: { review } }: { job: Job; booking: Booking }) {
  const { t } = useTranslation();
  const { now } = useDevice();
  const navigation = useAppNavigation();
  const name = useOtherName(job);
  const format = useFormat();
  const editable = canEditReview(job, now());
  const tipIsOnItsWay = useTransferSent(job);
  const requestId = job.id;
  const edit = { label: t('jobs.review.edit'), onPress: () => navigation.navigate('Review', { requestId }) };
  const extras = [
    canTip(job) &&
      !tipIsOnItsWay && {
        icon: HandCoins,
        label: t('jobs.review.tip'),
        onPress: () => navigation.navigate('Review', { requestId, tipOnly: true }),
      },
    awaitsReview(job) && {
      icon: Repeat,
      label: t('jobs.actions.bookAgain'),
      onPress: () => navigation.navigate('NewRequest', { bookAgainFrom: requestId }),
    },
  ].filter((extra) => extra !== false);

  return (
    <>
      {extras.length > 0 && (
        <Row wrap>
          {extras.map((extra) => (
            <Button key={extra.label} grow variant="secondary" {...extra} />
          ))}
        </Row>
      )}
      {review && (
        <Section title={t(`jobs.review.${job.role}`, { name })} action={editable ? edit : undefined}>
          <Stars value={review.stars} size={20} />
          {review.comment ? <Text>{review.comment}</Text> : null}
          {editable && (
            <Fact icon={Timer}>
              {t('reviews.editableUntil', { when: format.dayAndTime(review.editableUntil) })}
            </Fact>
          )}
        </Section>
      )}
    </>
  );
}

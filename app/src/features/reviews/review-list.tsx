import type { listHelperReviews } from '@oddjobs/core/api/reviews';
import type { Answer } from '@oddjobs/core/endpoint';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Avatar } from '../../ui/avatar';
import { useFormat } from '../../ui/format';
import { IconButton } from '../../ui/icon-button';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Section } from '../../ui/section';
import { Stars } from '../../ui/stars';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useHelperReviews } from './data';
import { RatingBreakdown, type Ratings } from './rating-breakdown';

function ReviewRow({ review }: { review: Answer<typeof listHelperReviews>['items'][number] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const name = review.authorName || t('common.formerNeighbour');
  return (
    <Stack gap="sm" style={{ paddingVertical: space.md }}>
      <Row gap="md">
        <Avatar size="sm" name={review.authorName} />
        <Stack grow>
          <Text variant="strong">{name}</Text>
          <Text variant="small" tone="inkSoft">
            {t(`categories.${review.categoryId}`)} · {format.date(review.createdAt)}
          </Text>
        </Stack>
        <IconButton
          icon={Flag}
          label={t('reviews.list.report', { name })}
          onPress={() => navigation.navigate('Report', { subject: { kind: 'review', id: review.id } })}
        />
      </Row>
      <Stars value={review.stars} />
      {review.comment ? <Text>{review.comment}</Text> : null}
    </Stack>
  );
}

interface ReviewListProps {
  helper: Ratings & { id: string };
  /** The rest of the profile, which scrolls with the reviews. */
  header: ReactNode;
}

/** Goes in a FixedScreen. */
export function ReviewList({ helper, header }: ReviewListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      list={useHelperReviews(helper.id)}
      renderItem={(review) => <ReviewRow review={review} />}
      empty={<EmptyState title={t('reviews.list.emptyTitle')} message={t('reviews.list.emptyMessage')} />}
      header={
        <Stack gap="xl">
          {header}
          {helper.ratingCount > 0 && (
            <Section title={t('reviews.list.title')}>
              <RatingBreakdown {...helper} />
            </Section>
          )}
        </Stack>
      }
    />
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { formatAverage, Stars } from '../../ui/stars';
import { Text } from '../../ui/text';

export interface Ratings {
  ratingAvg: number;
  ratingCount: number;
  /** How many reviews gave one star, two stars, and so on. */
  starCounts: number[];
}

export function RatingBreakdown({ ratingAvg, ratingCount, starCounts }: Ratings) {
  const { t } = useTranslation();
  const bestFirst = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();
  return (
    <Row wrap gap="xl">
      <Stack align="center" gap="xs">
        <Text variant="display">{formatAverage(ratingAvg)}</Text>
        <Stars value={ratingAvg} />
        <Text variant="small" tone="inkSoft">
          {t('reviews.list.count', { count: ratingCount })}
        </Text>
      </Stack>
      <Stack style={styles.bars}>
        {bestFirst.map(({ stars, count }) => (
          <Row key={stars}>
            <Text aria-hidden variant="label" style={styles.stars}>
              {stars}
            </Text>
            <Stack grow>
              <ProgressBar
                tone="turmeric"
                value={count / ratingCount}
                label={t('reviews.list.share', {
                  stars: t('ui.stars', { count: stars }),
                  reviews: t('reviews.list.count', { count }),
                })}
              />
            </Stack>
            <Text aria-hidden variant="small" tone="inkSoft" align="right" style={styles.count}>
              {count}
            </Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: { flexGrow: 1, flexBasis: 150 },
  stars: { minWidth: 10 },
  count: { minWidth: 26 },
});

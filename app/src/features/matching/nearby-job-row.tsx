import type { NearbyJob } from '@oddjobs/core/api/matching';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Money } from '../../ui/money';
import { CategoryStamp } from '../../ui/stamp';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useVolunteer } from './data';

export function NearbyJobRow({ job }: { job: NearbyJob }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const volunteer = useVolunteer(job.id, { goOn: () => navigation.navigate('Job', { requestId: job.id }) });
  const when = format.timeWindow(job.preferredStart, job.preferredEnd) ?? t('requests.when.any');

  return (
    <Stack role="group" aria-label={job.title} style={{ paddingBottom: space.lg }}>
      <ListRow
        leading={<CategoryStamp category={job.categoryId} />}
        title={job.title}
        trailing={<Money paise={job.budgetPaise} />}
        subtitle={`${job.locality} · ${format.distance(job.distanceKm)}`}
      >
        <Text variant="small">{`${t(`categories.${job.categoryId}`)} · ${when}`}</Text>
      </ListRow>
      <Button
        variant="secondary"
        label={t('matching.nearby.volunteer')}
        {...volunteer.state}
        onPress={volunteer.run}
      />
    </Stack>
  );
}

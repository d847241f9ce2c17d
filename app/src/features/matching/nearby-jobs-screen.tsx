import type { CategoryId } from '@oddjobs/core/categories';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import { SearchingArt } from '../../ui/art/vignettes';
import { ChoiceChips } from '../../ui/chips';
import { Header } from '../../ui/header';
import { Divided, Stack } from '../../ui/layout';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useHelperSettings } from '../helpers/data';
import { useCategoryOptions } from '../requests/use-category-options';
import { useNearbyJobs } from './data';
import { NearbyJobRow } from './nearby-job-row';

export function NearbyJobsScreen({ navigation }: ScreenProps<'NearbyJobs'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<CategoryId | 'all'>('all');
  const jobs = useNearbyJobs(filter === 'all' ? undefined : filter);
  const settings = useHelperSettings().data;
  const categories = useCategoryOptions(settings?.categories ?? []);
  const paused = settings?.active === false;

  const empty = (
    <EmptyState
      art={SearchingArt}
      title={t(paused ? 'matching.nearby.paused' : 'matching.nearby.empty')}
      message={t(paused ? 'matching.nearby.pausedHint' : 'matching.nearby.emptyHint')}
      action={{ label: t('helpers.settings.title'), onPress: () => navigation.navigate('HelperSettings') }}
    />
  );

  return (
    <Screen gap="lg" header={<Header title={t('matching.nearby.title')} />} onRefresh={jobs.refresh}>
      {(categories.length > 1 || filter !== 'all') && (
        <ChoiceChips
          label={t('requests.category')}
          options={[{ value: 'all', label: t('matching.nearby.all') }, ...categories]}
          value={filter}
          onChange={setFilter}
        />
      )}
      <Loaded query={jobs}>
        {(nearby) =>
          nearby.length === 0 ? (
            empty
          ) : (
            <Stack>
              <Text tone="inkSoft">{t('matching.nearby.intro')}</Text>
              <Divided>
                {nearby.map((job) => (
                  <NearbyJobRow key={job.id} job={job} />
                ))}
              </Divided>
            </Stack>
          )
        }
      </Loaded>
    </Screen>
  );
}

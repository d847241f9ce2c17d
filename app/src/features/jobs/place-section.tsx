import type { Job } from '@oddjobs/core/api/jobs';
import { can } from '@oddjobs/core/job-flow';
import House from 'lucide-react-native/icons/house';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import { metresBetween } from '@oddjobs/core/geo';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Section } from '../../ui/section';
import { useHelperSettings } from '../helpers/data';
import { PlaceMap } from '../places/place-map';
import { Fact } from '../../ui/fact';

function DistanceFromHome({ job }: { job: Job }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { homeLat: lat, homeLng: lng } = useHelperSettings().data ?? {};
  if (!lat || !lng) return null;
  // To half a km, as in the lists: a home is known only by its area.
  const distance = format.distance(Math.round(metresBetween({ lat, lng }, job) / 500) / 2);
  return <Fact icon={House}>{t('jobs.place.fromHome', { distance })}</Fact>;
}

export function PlaceSection({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('jobs.place.title')}>
      {job.role === 'helper' && <DistanceFromHome job={job} />}
      <PlaceMap place={job} />
      {can(job.role, 'correctPin', job.status) && (
        <Button
          variant="secondary"
          icon={MapPinPen}
          label={t('jobs.pin.title')}
          onPress={() => navigation.navigate('CorrectPin', { requestId: job.id })}
        />
      )}
    </Section>
  );
}

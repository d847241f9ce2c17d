import type { Job } from '@oddjobs/core/api/jobs';
import { isAtJob, metresBetween } from '@oddjobs/core/geo';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, type Position } from '../../device/device';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { usePhoneApps } from '../../ui/use-phone-apps';
import { useArrive } from './data';
import { useOtherName } from './other-person';

function Obstacle({ job, position }: { job: Job; position: Position }) {
  const { t } = useTranslation();
  const name = useOtherName(job);
  if (position.outcome !== 'found')
    return <Notice tone="danger" message={t(`jobs.arrival.${position.outcome}`)} />;
  // Also once the customer has moved the pin to where the helper stands.
  if (isAtJob(position.point, job)) return null;
  const km = Math.round(metresBetween(position.point, job) / 100) / 10;
  return <Notice tone="danger" title={t('errors.notAtJob')} message={t('jobs.arrival.away', { km, name })} />;
}

export function ArriveButton({ job, label }: { job: Job; label: string }) {
  const { t } = useTranslation();
  const { showDirections } = usePhoneApps();
  const { locate } = useDevice();
  const arrive = useArrive(job.id);
  const [lastPosition, setLastPosition] = useState<Position>();

  async function checkIn() {
    setLastPosition(undefined);
    const position = await locate();
    setLastPosition(position);
    if (position.outcome === 'found' && isAtJob(position.point, job)) await arrive.run(position.point);
  }

  return (
    <>
      {lastPosition && <Obstacle job={job} position={lastPosition} />}
      <Row wrap>
        <Button
          grow
          variant="secondary"
          icon={Navigation}
          label={t('jobs.place.directions')}
          onPress={() => showDirections(job)}
        />
        <Button grow label={label} {...arrive.state} onPress={checkIn} />
      </Row>
    </>
  );
}

import type { Position } from '@oddjobs/app/src/device/device';
import type { Client } from '@oddjobs/core/client';
import { computeDestinationPoint } from 'geolib';
import { getDevState } from '../../controls';

/** A position due north of the job that was booked last, or of the demo neighbourhood. */
export const positionFromJob = (devServer: Client, metres: number) =>
  devServer(getDevState).then<Position, Position>(
    ({ job: { lat, lng } }) => {
      const { latitude, longitude } = computeDestinationPoint({ lat, lng }, metres, 0);
      return { outcome: 'found', point: { lat: latitude, lng: longitude } };
    },
    () => ({ outcome: 'unavailable' }),
  );

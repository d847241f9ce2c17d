import { findCity, reversePlace, searchPlaces } from '@oddjobs/core/api/places';
import { refuse } from '@oddjobs/core/errors';
import type { Point } from '@oddjobs/core/geo';
import type { Feature } from '../../context';
import { nearestPlace } from './nearest';
import { toPlace } from './place';
import { cityOfAddress, placesOfAddress } from './search';

const positionIn = ({ lat, lng }: Partial<Point>) =>
  lat === undefined || lng === undefined ? undefined : { lat, lng };

export const places: Feature = {
  routes(route, { db }) {
    route(searchPlaces, async ({ query }) =>
      (await placesOfAddress(db, query.q, positionIn(query))).map(toPlace),
    );

    route(findCity, async ({ query }) => {
      const city = await cityOfAddress(db, query.q, positionIn(query));
      return { city: city ? toPlace(city) : null };
    });

    route(reversePlace, async ({ query }) =>
      toPlace((await nearestPlace(db, query)) ?? refuse('outsideIndia')),
    );
  },
};

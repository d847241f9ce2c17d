import { metresBetween, type Point } from '@oddjobs/core/geo';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';
import { shortName } from './place';

/** Parts of Ladakh and the Thar are nearly this far from a post office. */
const FURTHEST_METRES = 60_000;

// The index measures in degrees, which are shorter east to west, so it offers a few to choose from.
const placesAround = prepared((db, { lat, lng }: Slots<Point>) =>
  db
    .selectFrom('places')
    .selectAll()
    .where(sql<boolean>`kind in ('locality', 'pin')`)
    .orderBy(sql`point(lng, lat) <-> point(${lng}, ${lat})`)
    .limit(sql.lit(4)),
);

export async function nearestPlace(db: Database, point: Point) {
  const [nearest] = (await placesAround(db, point))
    .map((place) => ({ ...place, metres: metresBetween(point, place) }))
    .filter(({ metres }) => metres <= FURTHEST_METRES)
    .sort((a, b) => a.metres - b.metres || b.prominence - a.prominence);
  return nearest;
}

/** A short name such as "Koramangala, Bengaluru", or undefined far outside India. */
export async function localityAt(db: Database, point: Point): Promise<string | undefined> {
  const place = await nearestPlace(db, point);
  return place && shortName(place);
}

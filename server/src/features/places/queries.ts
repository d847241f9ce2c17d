import type { Point } from '@oddjobs/core/geo';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/database';
import { prepared, type Slots } from '../../platform/database/prepared';
import type { NameForm } from './name-forms';
import type { PlaceRow } from './place';

/** A place, with the key that it was found by. */
export type Candidate = PlaceRow & NameForm;

/** Where to look. The point alone only brings near places to the front. */
export interface Bounds extends Partial<Point> {
  km?: number;
  /** Taken in whole, however far it goes. */
  district?: string;
  state?: string;
}

type Keys = RawBuilder<NameForm & { placeId: number }>;

const placesWith = (db: Database, keys: Keys) =>
  db
    .selectFrom(keys.as('found'))
    .innerJoin('places', 'places.id', 'found.placeId')
    .selectAll('places')
    .select(['key', 'looseness']);

/** A rough cut, which rank.ts then puts in order. */
function likeliest(db: Database, keys: Keys, { lat, lng, km, district, state }: Slots<Bounds>) {
  const away = sql`111 * sqrt((lat - ${lat}::float8) ^ 2 + ((lng - ${lng}::float8) * cosd(lat)) ^ 2)`;
  return placesWith(db, keys)
    .where(sql<boolean>`kind <> 'district' and coalesce(state = ${state}, true)`)
    .where(sql<boolean>`(coalesce(${away} <= ${km}, true) or district = ${district})`)
    .orderBy(sql`looseness - prominence + coalesce(3 * log(1 + ${away} / 5), 0)`)
    .orderBy('id')
    .limit(sql.lit(30));
}

export const placesByKey = prepared((db, slots: Slots<Bounds & { keys: string[] }>) =>
  likeliest(db, sql`(select * from place_keys where key = any(${slots.keys}))`, slots),
);

// '{' sorts after every letter and digit.
const startsWith = (prefix: RawBuilder<string>) => sql`key >= ${prefix} and key < ${prefix} || '{'`;

export const placesByPrefix = prepared((db, slots: Slots<Bounds & { prefix: string }>) =>
  likeliest(db, sql`(select * from place_keys where ${startsWith(slots.prefix)})`, slots),
);

export const urbanPlacesByPrefix = prepared((db, slots: Slots<Bounds & { prefix: string }>) =>
  likeliest(
    db,
    sql`(select * from place_keys where urban and looseness = 0 and ${startsWith(slots.prefix)})`,
    slots,
  ),
);

/** Names with the same consonants, or with many of the same trigrams. */
export const placesSpeltLike = prepared((db, slots: Slots<Bounds & { key: string }>) =>
  likeliest(
    db,
    sql`(
      select * from place_keys where urban and translate(key, 'aeiouh', '') = translate(${slots.key}, 'aeiouh', '')
      union select * from keys_similar_to(${slots.key})
    )`,
    slots,
  ),
);

/** Cities, towns, districts and PIN codes: whatever an address can end in. */
export const areasByKey = prepared((db, { keys }: Slots<{ keys: string[] }>) =>
  placesWith(db, sql`(select * from place_keys where key = any(${keys}) and looseness = 0)`)
    .where('reachKm', '>', sql.lit(0))
    .orderBy('prominence', 'desc'),
);

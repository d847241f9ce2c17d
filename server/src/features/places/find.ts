import type { Point } from '@oddjobs/core/geo';
import type { Database } from '../../platform/database/database';
import type { Mention } from './mentions';
import { LOOSENESS } from './name-forms';
import { phrasesWithin, type Phrase } from './phrases';
import { isCity, isHamlet, isMetro, type PlaceRow } from './place';
import { placesByKey, placesByPrefix, placesSpeltLike, urbanPlacesByPrefix, type Bounds } from './queries';
import { bestFirst, costOfDistance, matchesAmong, type Match } from './rank';

/** Fewer letters begin thousands of villages. */
const SHORTEST_VILLAGE_PREFIX = 4;
const SHORTEST_MISSPELLING = 4;
const MOST_MISSPELLINGS = 3;
const MOST_AREAS = 4;

/** Looks for the phrases as they are, and for misspellings only if that is needed. */
async function findMatches(db: Database, phrases: Phrase[], bounds: Bounds) {
  const candidates = await placesByKey(db, { ...bounds, keys: phrases.map(({ key }) => key) });
  const prefix = phrases.find(({ isOpen }) => isOpen)?.key;
  if (prefix) {
    const query = prefix.length < SHORTEST_VILLAGE_PREFIX ? urbanPlacesByPrefix : placesByPrefix;
    candidates.push(...(await query(db, { ...bounds, prefix })));
  }
  const matches = matchesAmong(candidates, phrases);
  // Most misspellings of a city or its neighbourhood are the right spelling of some village.
  if (matches.some(({ place }) => place.city ?? isCity(place))) return matches;

  const suspects = phrases
    .filter(({ key, looseness }) => key.length >= SHORTEST_MISSPELLING && looseness <= LOOSENESS.qualifier)
    .sort((a, b) => a.doubt - b.doubt || a.key.length - b.key.length)
    .slice(0, MOST_MISSPELLINGS);
  for (const { key } of suspects) candidates.push(...(await placesSpeltLike(db, { ...bounds, key })));
  return matchesAmong(candidates, phrases);
}

export const findAnywhere = async (db: Database, phrases: Phrase[], state?: string, position?: Point) =>
  bestFirst(await findMatches(db, phrases, { ...position, state }), position);

/** A district is wide and full of like names, so only an exact one will do. */
async function matchesInDistrict(
  db: Database,
  phrases: Phrase[],
  { lat, lng, reachKm, district, state }: PlaceRow,
) {
  const keys = phrases.filter(({ looseness }) => looseness <= LOOSENESS.qualifier).map(({ key }) => key);
  return matchesAmong(await placesByKey(db, { lat, lng, km: reachKm, district, state, keys }), phrases);
}

/** The places that the rest of an address names, within the area that it mentions. */
export async function findWithin(db: Database, { areas, rest }: Mention, position?: Point) {
  const matches: Match[] = [];
  for (const area of areas.slice(0, MOST_AREAS)) {
    const { kind, name, city, lat, lng, reachKm } = area;
    if (kind === 'district' && matches.length > 0) continue;
    const phrases = phrasesWithin(rest, [name, city ?? name]);
    const found = await (kind === 'district'
      ? matchesInDistrict(db, phrases, area)
      : findMatches(db, phrases, { lat, lng, km: reachKm }));
    for (const { place, cost } of found) {
      // Whoever writes a metro's name means a neighbourhood that we lack, not its namesake in the fields.
      if (isCity(place) || (isHamlet(place) && areas.some(isMetro))) continue;
      matches.push({ place, cost: cost + costOfDistance(place, area) / 2 });
    }
  }
  return bestFirst(matches, position);
}

import type { Point } from '@oddjobs/core/geo';
import type { Database } from '../../platform/database/database';
import type { Mention } from './mentions';
import { LOOSENESS } from './name-forms';
import { phrasesInCity, type Phrase } from './phrases';
import type { PlaceRow } from './place';
import { placesByKey, placesByPrefix, placesSpeltLike, urbanPlacesByPrefix, type Bounds } from './queries';
import { costOfDistance, kmBetween, matchesAmong, ranked, type Match } from './rank';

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
  if (matches.some(({ place }) => place.city ?? place.kind === 'city')) return matches;

  const suspects = phrases
    .filter(({ key, looseness }) => key.length >= SHORTEST_MISSPELLING && looseness <= LOOSENESS.qualifier)
    .sort((a, b) => a.doubt - b.doubt || a.key.length - b.key.length)
    .slice(0, MOST_MISSPELLINGS);
  for (const { key } of suspects) candidates.push(...(await placesSpeltLike(db, { ...bounds, key })));
  return matchesAmong(candidates, phrases);
}

export const findAnywhere = async (db: Database, phrases: Phrase[], state?: string, position?: Point) =>
  ranked(await findMatches(db, phrases, { ...position, state }), position);

const boundsOf = ({ kind, lat, lng, reachKm, district, state }: PlaceRow): Bounds =>
  kind === 'district' ? { lat, lng, km: reachKm, district, state } : { lat, lng, km: reachKm };

/** The places that the rest of an address names, within the area that it mentions. */
export async function findWithin(db: Database, { areas, rest }: Mention, position?: Point) {
  const matches: Match[] = [];
  for (const area of areas.slice(0, MOST_AREAS)) {
    // A district is wide and full of like names, so it takes only an exact one that its city lacks.
    const isDistrict = area.kind === 'district';
    if (isDistrict && matches.length > 0) continue;
    const phrases = phrasesInCity(rest, area.city ?? area.name);
    const found = isDistrict
      ? matchesAmong(
          await placesByKey(db, {
            ...boundsOf(area),
            keys: phrases.filter((p) => p.looseness === 0).map(({ key }) => key),
          }),
          phrases,
        )
      : await findMatches(db, phrases, boundsOf(area));
    for (const { place, cost } of found) {
      if (place.kind !== 'city') matches.push({ place, cost: cost + costOfDistance(place, area) / 2 });
    }
  }
  return ranked(matches, position);
}

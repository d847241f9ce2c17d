import type { Place } from '@oddjobs/core/api/places';
import type { Selectable } from 'kysely';
import type { DB } from '../../platform/database/tables';

export type PlaceRow = Selectable<DB['places']>;

/** The city, or else the district, named as one so that a village is not taken for a suburb. */
function surroundings({ kind, name, city, district }: PlaceRow) {
  if (city) return [city];
  return kind === 'city' || district === '' || district === name ? [] : [`${district} district`];
}

const listed = (names: string[]) => [...new Set(names)].join(', ');

/** "Koramangala, Bengaluru". */
export const shortName = (place: PlaceRow) => listed([place.name, ...surroundings(place)]);

export const toPlace = (place: PlaceRow): Place => ({
  lat: place.lat.toFixed(4),
  lon: place.lng.toFixed(4),
  display_name: listed([place.name, ...surroundings(place), place.state, 'India']),
});

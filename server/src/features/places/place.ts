import type { Place } from '@oddjobs/core/api/places';
import { metresBetween, type Point } from '@oddjobs/core/geo';
import type { Selectable } from 'kysely';
import type { DB } from '../../platform/database/tables';

export type PlaceRow = Selectable<DB['places']>;

/** Prominence at some fifteen lakh people, at twenty thousand, and of an office that delivers a PIN code's mail. */
const LEAST_PROMINENCE = { metro: 6.15, town: 2.25, postalVillage: 0.65 };

export const isCity = ({ kind }: PlaceRow) => kind === 'city';

/** A smaller city's name, such as Gandhinagar, is often a neighbourhood's too. */
export const isMetro = (place: PlaceRow) => isCity(place) && place.prominence >= LEAST_PROMINENCE.metro;

/** Its point is only the middle of somewhere wide, and must not stand for an address in it. */
export const isCentre = (place: PlaceRow) =>
  isCity(place) || (!place.city && place.prominence >= LEAST_PROMINENCE.town);

export const isHamlet = ({ city, prominence }: PlaceRow) =>
  !city && prominence < LEAST_PROMINENCE.postalVillage;

export const kmBetween = (from: Point, to: Point) => metresBetween(from, to) / 1000;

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

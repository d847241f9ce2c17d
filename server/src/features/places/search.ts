import type { Point } from '@oddjobs/core/geo';
import { uniqBy } from 'es-toolkit';
import type { Database } from '../../platform/database/database';
import { readAddress, type Address } from './address';
import { findAnywhere, findWithin } from './find';
import { endingsOf, findMentions, isNearAny, type Mention } from './mentions';
import { phrasesAnywhere } from './phrases';
import { isCentre, isCity, isMetro, toPlace, type PlaceRow } from './place';
import { bestFirst } from './rank';

const MOST_RESULTS = 8;

interface Search extends Awaited<ReturnType<typeof findMentions>> {
  db: Database;
  address: Address;
  position?: Point;
}

/** One way to understand an address. It gives nothing if the address cannot be understood so. */
type Reading = (search: Search) => Promise<PlaceRow[]>;

const inItsCity: Reading = async ({ db, city, position }) => {
  if (!city) return [];
  return city.rest.length > 0 ? findWithin(db, city, position) : city.areas.filter(isCity);
};

const inItsTown: Reading = async ({ db, town, position }) => (town ? findWithin(db, town, position) : []);

/** The cities that the last word or two could be, half typed or misspelt. */
async function guessCity({
  db,
  address: { parts, state },
  town,
  position,
}: Search): Promise<Mention | undefined> {
  const endings = endingsOf(parts).filter(({ rest }) => rest.length > 0);
  for (const { key, rest } of endings.slice(-2)) {
    const places = await findAnywhere(db, [{ key, looseness: 0, doubt: 0, isOpen: true }], state, position);
    // Words that already name a town, as "Banga" does, give way only to a metro.
    const cities = places
      .filter(town ? isMetro : isCity)
      .map((place) => ({ place, cost: -place.prominence }));
    if (cities.length > 0) return { areas: bestFirst(cities, position), rest };
  }
  return undefined;
}

const inGuessedCity: Reading = async (search) => {
  const guess = await guessCity(search);
  return guess ? findWithin(search.db, guess, search.position) : [];
};

/** Without a comma, "Rajiv Gandhi Nagar" is more likely one name than a "Rajiv" in Gandhinagar. */
const asOneName: Reading = async ({ db, address: { parts, state }, position }) => {
  if (parts.length !== 1) return [];
  const phrases = parts.flatMap(phrasesAnywhere).filter(({ looseness }) => looseness === 0);
  return findAnywhere(db, phrases, state, position);
};

const byItsLastName: Reading = async ({ db, address: { parts, state }, city, position }) => {
  const last = parts.findLast(({ isAside }) => !isAside);
  if (!last || city) return [];
  const places = await findAnywhere(db, phrasesAnywhere(last), state, position);
  // An address whose neighbourhood is unknown must not become the centre of its town.
  return places.slice(0, 1).some(isCentre) ? [] : places.filter((place) => !isCentre(place));
};

async function byName(search: Search) {
  const inAreas = search.isCityCertain ? [inItsCity, inItsTown] : [inItsTown, inGuessedCity, inItsCity];
  for (const read of [asOneName, ...inAreas, byItsLastName]) {
    const places = await read(search);
    if (places.length > 0) return places;
  }
  return [];
}

async function byPin(search: Search, pin: PlaceRow) {
  const { db, address, city, town, position } = search;
  const isInCity = city && isNearAny(pin, city.areas);
  const isMistyped = !isInCity && city?.areas.some(isMetro);
  if (city && isMistyped) return findWithin(db, city, position);

  const rest = isInCity
    ? city.rest
    : town && isNearAny(pin, town.areas.filter(isCentre))
      ? town.rest
      : address.parts;
  const around = await findWithin(db, { areas: [pin], rest });
  if (around.length > 0 || !isInCity) return [...around, pin];
  // People who do not know their PIN code give the city's first.
  const further = await findWithin(db, city, pin);
  return address.pin?.endsWith('001') ? [...further, pin] : [pin, ...further];
}

async function beginSearch(db: Database, typed: string, position?: Point): Promise<Search> {
  const address = readAddress(typed);
  return { db, address, position, ...(await findMentions(db, address)) };
}

/** The places that a typed address could mean, best first. */
export async function placesOfAddress(db: Database, typed: string, position?: Point) {
  const search = await beginSearch(db, typed, position);
  const places = search.pin ? await byPin(search, search.pin) : await byName(search);
  return uniqBy(places, (place) => toPlace(place).display_name).slice(0, MOST_RESULTS);
}

/** The city or town that a typed address names, whether or not the rest is known. */
export async function cityOfAddress(db: Database, typed: string, position?: Point) {
  const search = await beginSearch(db, typed, position);
  const { city, town } = search;
  const mention = city?.areas.some(isMetro) ? city : (town ?? city ?? (await guessCity(search)));
  return mention?.areas[0] ?? search.pin;
}

import type { Point } from '@oddjobs/core/geo';
import type { Database } from '../../platform/database/database';
import { readAddress, type Address } from './address';
import { findAnywhere, findWithin } from './find';
import { endingsOf, findMentions, isCity, isNearAny, type Mention } from './mentions';
import { phrasesAnywhere } from './phrases';
import { shortName, type PlaceRow } from './place';

const MOST_RESULTS = 8;

/** Ten lakh people. A smaller city's name, such as Gandhinagar, is often a neighbourhood's too. */
const UNMISTAKABLE_PROMINENCE = 6;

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

/** The cities that the last words could be, half typed or misspelt. */
async function guessCity({ db, address: { parts, state }, position }: Search): Promise<Mention | undefined> {
  for (const { key, rest } of endingsOf(parts)
    .filter(({ rest }) => rest.length > 0)
    .slice(-2)) {
    const places = await findAnywhere(db, [{ key, looseness: 0, doubt: 0, isOpen: true }], state, position);
    if (places.some(isCity)) return { areas: places.filter(isCity), rest };
  }
  return undefined;
}

const inGuessedCity: Reading = async (search) => {
  const guess = search.city ? undefined : await guessCity(search);
  return guess ? findWithin(search.db, guess, search.position) : [];
};

const anywhere: Reading = async ({ db, address: { parts, state }, city, position }) => {
  const last = parts.findLast(({ isLandmark }) => !isLandmark) ?? parts.at(-1);
  if (!last || (city && parts.length > 1)) return [];
  const phrases = phrasesAnywhere(last).filter(({ looseness }) => !city || looseness === 0);
  const places = await findAnywhere(db, phrases, state, position);
  if (parts.length === 1) return places;
  // An address whose neighbourhood is unknown must not become the centre of its city.
  return places.slice(0, 1).some(isCity) ? [] : places.filter((place) => !isCity(place));
};

async function byName(search: Search) {
  // Without a comma, "Rajiv Gandhi Nagar" is more likely one name than a "Rajiv" in Gandhinagar.
  const inAreas = [inItsCity, inItsTown, inGuessedCity];
  for (const read of search.address.parts.length > 1 ? [...inAreas, anywhere] : [anywhere, ...inAreas]) {
    const places = await read(search);
    if (places.length > 0) return places;
  }
  return [];
}

async function byPin(search: Search, pin: PlaceRow) {
  const { db, address, city, position } = search;
  const isInCity = city && isNearAny(pin, city.areas);
  const isMistyped = !isInCity && city?.areas.some(({ prominence }) => prominence >= UNMISTAKABLE_PROMINENCE);
  if (city && isMistyped) return findWithin(db, city, position);

  const around = await findWithin(db, { areas: [pin], rest: isInCity ? city.rest : address.parts });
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
  return places
    .filter(
      (place, index) =>
        places.findIndex((other) => shortName(other) === shortName(place) && other.state === place.state) ===
        index,
    )
    .slice(0, MOST_RESULTS);
}

/** The city or town that a typed address names, whether or not the rest is known. */
export async function cityOfAddress(db: Database, typed: string, position?: Point) {
  const search = await beginSearch(db, typed, position);
  const mention = search.city ?? search.town ?? (await guessCity(search));
  return mention?.areas[0] ?? search.pin;
}

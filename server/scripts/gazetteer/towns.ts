import type { Point } from '@oddjobs/core/geo';
import { minBy, upperFirst } from 'es-toolkit';
import { cityFacts, twinCities } from './everyday-names';
import { isWithin, kmBetween } from './geometry';
import type { Pin } from './pins';
import type { Sources } from './sources';

export interface Located {
  point: Point;
  district: string;
  state: string;
}

export interface Town extends Located {
  /** The first is shown. */
  names: [string, ...string[]];
  population: number;
}

const CITY_POPULATION = 100_000;

/** GeoNames also lists airport codes, and machine romanisations in small letters. */
const LATIN_OR_DEVANAGARI = /^(?:[A-Z][a-z][A-Za-z .-]{2,}|[\p{Script=Devanagari} ]+)$/u;
const CODE_OR_INDIAN_SCRIPT = /^(?:[A-Z]{3}|[\u0980-\u0d7f ]+)$/;

const isInUse = (name: string, population: number) =>
  LATIN_OR_DEVANAGARI.test(name) || (population > 3_000_000 && CODE_OR_INDIAN_SCRIPT.test(name));

/** Today's towns, with the populations and other names of an older list. */
export function describeTowns({ towns, olderTowns }: Sources, pins: Pin[]): Town[] {
  return towns.map(({ name, state, point }) => {
    const older = minBy(
      olderTowns.filter((town) => isWithin(town.name === name ? 10 : 0.2, town.point, point)),
      (town) => kmBetween(town.point, point),
    );
    const nearestPin = minBy(
      pins.filter((pin) => isWithin(30, pin.point, point) && pin.state === state),
      (pin) => kmBetween(pin.point, point),
    );
    const facts = cityFacts[`${name}, ${state}`];
    const population = facts?.population ?? older?.population ?? 0;
    const [shown = upperFirst(name), ...everyday] = facts?.names ?? [];
    const past = older ? [older.name, ...older.otherNames.filter((other) => isInUse(other, population))] : [];
    const district = nearestPin?.district ?? '';
    return { names: [shown, ...everyday, name, ...past], state, district, point, population };
  });
}

/** How far a city's streets go: 6 km for a lakh of people, 11 km for ten lakh and 26 km for a crore. */
const radiusKm = ({ population }: Town) => 4 + 0.007 * Math.sqrt(population);

const covers = (city: Town, place: Located) =>
  isWithin(radiusKm(city), city.point, place.point) && city.state === place.state;

/** The large towns that are not boroughs of a larger one, as Rohini is of Delhi. */
export function citiesAmong(towns: Town[]) {
  const large = towns.filter(({ population }) => population >= CITY_POPULATION);
  const isBoroughOf = (city: Town, town: Town) =>
    city.population > 2 * town.population &&
    covers(city, town) &&
    (town.population < 1_000_000 || town.district === city.district);
  return large.filter((town) => !large.some((city) => isBoroughOf(city, town)));
}

export const isTwinCity = ({ names }: Town) => twinCities.has(names[0]);

/** Where two cities meet, the postal district decides before the distance. */
export const cityAround = (place: Located, cities: Town[]) =>
  minBy(
    cities.filter((city) => covers(city, place)),
    (city) =>
      kmBetween(city.point, place.point) / radiusKm(city) + (city.district === place.district ? 0 : 1),
  );

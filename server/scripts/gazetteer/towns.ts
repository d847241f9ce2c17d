import type { Point } from '@oddjobs/core/geo';
import { minBy, upperFirst } from 'es-toolkit';
import { kmBetween } from '../../src/features/places/place';
import { cityFacts, twinCities } from './everyday-names';
import { isWithin } from './geometry';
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
  formerName: string;
  population: number;
}

const CITY_POPULATION = 100_000;

/** GeoNames also lists airport codes, and machine romanisations in small letters. */
const LATIN_OR_DEVANAGARI = /^(?:[A-Z][a-z][A-Za-z .-]{2,}|[\p{Script=Devanagari} ]+)$/u;
const OTHER_INDIAN_SCRIPT = /^[\u0980-\u0d7f ]+$/;

const isInUse = (name: string, population: number) =>
  LATIN_OR_DEVANAGARI.test(name) || (population > 3_000_000 && OTHER_INDIAN_SCRIPT.test(name));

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
    const past = older
      ? [
          older.name,
          ...older.otherNames.filter((other) => isInUse(other, population) && !twinCities.has(other)),
        ]
      : [];
    const district = nearestPin?.district ?? '';
    return {
      names: [shown, ...everyday, name, ...past],
      formerName: older?.name ?? name,
      state,
      district,
      point,
      population,
    };
  });
}

/** How far a city's streets go: 7 km for a lakh of people, and 12 km for ten lakh. */
const radiusKm = ({ population }: Town) => Math.min(4 + 0.008 * Math.sqrt(population), 25);

const covers = (town: Town, place: Located) =>
  town.state === place.state && isWithin(radiusKm(town), town.point, place.point);

const isBoroughOf = (city: Town, town: Town) =>
  city.population > 2 * town.population &&
  covers(city, town) &&
  (town.district === city.district || (town.population < 1_000_000 && isWithin(20, city.point, town.point)));

export interface City extends Town {
  boroughs: Town[];
}

/** The large towns that are not boroughs of a larger one, as Rohini is of Delhi. */
export function citiesAmong(towns: Town[]): City[] {
  const large = towns.filter(({ population }) => population >= CITY_POPULATION);
  return large
    .filter((town) => !large.some((city) => isBoroughOf(city, town)))
    .map((city) => ({ ...city, boroughs: large.filter((town) => isBoroughOf(city, town)) }));
}

export const standsAsCity = (town: Town, cities: City[]) =>
  twinCities.has(town.names[0]) || cities.some(({ point }) => point === town.point);

/** Where two cities meet, the postal district counts for more than a few kilometres. */
export function cityAround(place: Located, cities: City[]) {
  const remoteness = (city: City) =>
    kmBetween(city.point, place.point) / Math.sqrt(radiusKm(city)) +
    (city.district === place.district ? 0 : 3);
  return minBy(
    cities.filter((city) => covers(city, place) || city.boroughs.some((borough) => covers(borough, place))),
    remoteness,
  );
}

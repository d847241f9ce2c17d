import type { Point } from '@oddjobs/core/geo';
import { groupBy, maxBy, minBy } from 'es-toolkit';
import { isQualifier, isRoad, ownWords } from '../../src/features/places/name-forms';
import { kmBetween } from '../../src/features/places/place';
import { keyOf, keyOfName, wordsOf } from '../../src/features/places/spelling';
import type { Entry } from './entry';
import { reusedPins } from './everyday-names';
import { isWithin, middleOf } from './geometry';
import { sameWithinKm, settleNamesakes } from './namesakes';
import { isInstitution, withoutDivision } from './office-names';
import type { Pin, PinOffice } from './pins';
import { citiesAmong, cityAround, standsAsCity, type City, type Town } from './towns';

const REACH_KM = { city: 30, district: 10, town: 10, urbanPin: 5, ruralPin: 20 };

/** The same neighbourhood's name is more often meant in a larger city. */
const shareOf = (city?: Town) => (city ? Math.log10(city.population) - 3 : 0);

const isNamedAs = (name: string, town?: Town) =>
  town?.names.some((other) => keyOfName(other) === keyOfName(name)) ?? false;

function townEntry(town: Town, cities: City[]): Entry {
  const name = town.names[0];
  const size = Math.log10(Math.max(town.population, 5000));
  if (standsAsCity(town, cities)) {
    return { ...town, kind: 'city', name, prominence: Math.max(size, 5), reachKm: REACH_KM.city };
  }
  const city = cityAround(town, cities);
  const prominence = city ? shareOf(city) + size / 7 : size - 2;
  return { ...town, kind: 'locality', name, city, prominence, reachKm: REACH_KM.town };
}

const stemOf = ({ names }: PinOffice) => keyOf(ownWords(wordsOf(names[0])));

/** How likely the people of a PIN code are to say that they live in this office's place. */
function renownOf(office: PinOffice, stems: string[]) {
  const [name] = office.names;
  const stem = stemOf(office);
  const signs = [
    [office.isBestKnown, 1.2],
    [office.hasEverydayName, 0.8],
    [office.delivers, 0.7],
    [stems.filter((other) => other === stem).length > 1, 0.4],
    [office.namesake !== undefined, 0.1],
    [isRoad(wordsOf(name)), -0.5],
    [isInstitution(name), -1.3],
  ] as const;
  return signs.reduce((sum, [holds, weight]) => (holds ? sum + weight : sum), 0);
}

function pinEntries(pin: Pin, cities: City[]): Entry[] {
  const city = cityAround(pin, cities);
  const stems = pin.offices.map(stemOf);
  const offices = pin.offices
    .filter(({ names }) => !isNamedAs(names[0], city))
    .map((office): Entry => {
      const { names, namesake } = office;
      const name = withoutCity(names[0], city);
      const hasOwnPoint = namesake && isWithin(sameWithinKm(city), namesake, pin.point);
      return {
        ...pin,
        kind: hasOwnPoint ? 'locality' : 'office',
        point: hasOwnPoint ? namesake : pin.point,
        name,
        names: [name, ...names],
        city,
        prominence: shareOf(city) + renownOf(office, stems),
        reachKm: 0,
      };
    });
  const best = maxBy(offices, ({ prominence }) => prominence);
  const name = best ? withoutDivision(best.name) : (city?.names[0] ?? pin.district);
  const reachKm = city ? REACH_KM.urbanPin : REACH_KM.ruralPin;
  return [
    ...offices,
    { ...pin, kind: 'pin', name, names: [pin.code], city, prominence: shareOf(city), reachKm },
  ];
}

/** "Noida Sector 12" is shown as "Sector 12, Noida". */
function withoutCity(name: string, city?: Town) {
  const rest = name.split(/[ ,]+/).filter((word) => !isNamedAs(word, city));
  const isSector = /sector/i.test(name) && wordsOf(rest.join(' ')).every(isQualifier);
  return isSector ? rest.join(' ') : name;
}

function districtEntries(pins: Pin[]) {
  return Object.values(groupBy(pins, ({ district, state }) => `${district}, ${state}`)).flatMap((own) =>
    own.slice(0, 1).map(({ district, state }): Entry => ({
      kind: 'district',
      name: district,
      names: [district],
      district,
      state,
      point: middleOf(own.map(({ point }) => point)),
      prominence: 4,
      reachKm: REACH_KM.district,
    })),
  );
}

/** People go on giving a PIN code long after its office has closed. It takes the name of the one next door. */
function retiredPinEntries(pinPoints: Map<string, Point>, current: Entry[]) {
  const inUse = new Set([...current.map(({ code }) => code), ...reusedPins]);
  return [...pinPoints]
    .filter(([code]) => !inUse.has(code))
    .flatMap(([code, point]) => {
      const neighbours = current.filter(
        (pin) => isWithin(REACH_KM.urbanPin, pin.point, point) && pin.code?.startsWith(code.slice(0, 3)),
      );
      const nearest = minBy(neighbours, (pin) => kmBetween(pin.point, point));
      return nearest ? { ...nearest, names: [code], point } : [];
    });
}

export function entriesOf(towns: Town[], pins: Pin[], pinPoints: Map<string, Point>) {
  const cities = citiesAmong(towns);
  const { pin, locality, office } = groupBy(
    pins.flatMap((each) => pinEntries(each, cities)),
    ({ kind }) => kind,
  );
  const byProminence = (entries: Entry[]) => entries.toSorted((a, b) => b.prominence - a.prominence);
  const named = [towns.map((town) => townEntry(town, cities)), locality, office].flatMap(byProminence);
  return [...settleNamesakes(named), ...pin, ...retiredPinEntries(pinPoints, pin), ...districtEntries(pins)];
}

import { groupBy, maxBy } from 'es-toolkit';
import { isQualifier, isRoad, ownWords } from '../../src/features/places/name-forms';
import { keyOf, keyOfName, wordsOf } from '../../src/features/places/spelling';
import { isWithin, middleOf } from './geometry';
import { isInstitution, withoutDivision } from './office-names';
import type { Pin, PinOffice } from './pins';
import { citiesAmong, cityAround, isTwinCity, type Located, type Town } from './towns';

/** A row of the `places` table, whose migration explains the columns. */
export interface Entry extends Located {
  kind: 'city' | 'district' | 'locality' | 'office' | 'pin';
  name: string;
  /** All that it can be found by. */
  names: string[];
  city?: Town;
  prominence: number;
  reachKm: number;
}

const REACH_KM = { city: 30, district: 10, town: 10, urbanPin: 5, ruralPin: 20 };

/** How near two places of one name must be to be taken for the same. */
const sameWithinKm = (city?: Town) => (city ? 5 : 15);

/** The same neighbourhood's name is more often meant in a larger city. */
const shareOf = (city?: Town) => (city ? Math.log10(city.population) - 3 : 0);

const isNamedAs = (name: string, town?: Town) =>
  town?.names.some((other) => keyOfName(other) === keyOfName(name)) ?? false;

function townEntry(town: Town, cities: Town[]): Entry {
  const name = town.names[0];
  const size = Math.log10(Math.max(town.population, 5000));
  if (cities.includes(town) || isTwinCity(town)) {
    return { ...town, kind: 'city', name, prominence: Math.max(size, 5), reachKm: REACH_KM.city };
  }
  const city = cityAround(town, cities);
  const prominence = city ? shareOf(city) + size / 4 : size - 2;
  return { ...town, kind: 'locality', name, city, prominence, reachKm: REACH_KM.town };
}

const stemOf = ({ names }: PinOffice) => keyOf(ownWords(wordsOf(names[0])));

/** How likely the people of a PIN code are to say that they live in this office's place. */
function renownOf(office: PinOffice, stems: string[]) {
  const [name] = office.names;
  const stem = stemOf(office);
  const signs = [
    [office.hasEverydayName, 0.8],
    [office.delivers, 0.7],
    [stems.filter((other) => other === stem).length > 1, 0.4],
    [office.namesake !== undefined, 0.1],
    [isRoad(wordsOf(name)), -0.5],
    [isInstitution(name), -1.3],
  ] as const;
  return signs.reduce((sum, [holds, weight]) => (holds ? sum + weight : sum), 0);
}

function pinEntries(pin: Pin, cities: Town[]): Entry[] {
  const city = cityAround(pin, cities);
  const stems = pin.offices.map(stemOf);
  const offices = pin.offices
    .filter(({ names }) => !isNamedAs(names[0], city))
    .map((office): Entry => {
      const { names, namesake } = office;
      const hasOwnPoint = namesake && isWithin(sameWithinKm(city), namesake, pin.point);
      return {
        ...pin,
        kind: hasOwnPoint ? 'locality' : 'office',
        point: hasOwnPoint ? namesake : pin.point,
        name: withoutCity(names[0], city),
        names,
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

/** A town and its post office are one place. The earlier entry keeps its point. */
function mergeNamesakes(entries: Entry[]) {
  const kept: Entry[] = [];
  for (const entry of entries) {
    const same = kept.find(({ point, city }) => isWithin(sameWithinKm(city), point, entry.point));
    if (!same) kept.push({ ...entry });
    else {
      if (entry.names.length > 1 && entry.reachKm === 0) same.name = entry.name;
      same.names = [...same.names, ...entry.names];
      same.prominence = Math.max(same.prominence, entry.prominence);
    }
  }
  return kept;
}

export function entriesOf(towns: Town[], pins: Pin[]) {
  const cities = citiesAmong(towns);
  const {
    pin = [],
    locality = [],
    office = [],
  }: Partial<Record<Entry['kind'], Entry[]>> = groupBy(
    pins.flatMap((each) => pinEntries(each, cities)),
    ({ kind }) => kind,
  );
  const byProminence = (entries: Entry[]) => entries.toSorted((a, b) => b.prominence - a.prominence);
  const named = [towns.map((town) => townEntry(town, cities)), locality, office].flatMap(byProminence);
  const places = Object.values(groupBy(named, ({ name, state }) => `${keyOfName(name)}, ${state}`));
  return [...places.flatMap(mergeNamesakes), ...pin, ...districtEntries(pins)];
}

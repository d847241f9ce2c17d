import type { Point } from '@oddjobs/core/geo';
import { countBy, groupBy, median, uniqBy } from 'es-toolkit';
import { kmBetween } from '../../src/features/places/place';
import { keyOfName } from '../../src/features/places/spelling';
import { bestKnownNames, neighbourhoodNames, reusedPins } from './everyday-names';
import { middleOf } from './geometry';
import { tidyName } from './office-names';
import type { Office, Sources } from './sources';

export interface PinOffice {
  /** The first is shown. */
  names: [string, ...string[]];
  /** Where GeoNames has a place of this name, which may be a namesake far away. */
  namesake?: Point;
  /** It delivers the PIN code's mail, so the code is known by its name. */
  delivers: boolean;
  hasEverydayName: boolean;
  isBestKnown: boolean;
}

export interface Pin {
  code: string;
  district: string;
  state: string;
  point: Point;
  offices: PinOffice[];
}

const STRAY_KM = 60;
const STRAY_SPREADS = 5;
const WIDEST_URBAN_SPREAD_KM = 15;
const FEWEST_WITNESSES = 3;
const AGREEING_KM = 10;
const DISAGREEING_KM = 25;

const isInIndia = ({ lat, lng }: Point) => lat > 6 && lat < 37.5 && lng > 68 && lng < 97.5;

const prefixOf = (pin: string) => pin.slice(0, 3);

function clusterOf(points: Point[]) {
  const middle = middleOf(points);
  return { middle, spreadKm: median(points.map((point) => kmBetween(point, middle))) };
}

type Cluster = ReturnType<typeof clusterOf>;

/** Neither source can be trusted alone, so each is checked against the other and against the PIN's region. */
function choosePoint(listed: Point | undefined, region: Cluster, namesakes: Point[], offices: Office[]) {
  const fits = (point: Point) =>
    kmBetween(point, region.middle) <= Math.max(STRAY_KM, STRAY_SPREADS * region.spreadKm);
  if (namesakes.length >= FEWEST_WITNESSES) {
    const { middle, spreadKm } = clusterOf(namesakes);
    const overrules = !listed || kmBetween(listed, middle) > DISAGREEING_KM;
    if (spreadKm < AGREEING_KM && overrules && region.spreadKm > WIDEST_URBAN_SPREAD_KM) return middle;
  }
  if (listed && fits(listed)) return listed;
  // In a city the offices' own points are tens of kilometres out.
  return region.spreadKm > WIDEST_URBAN_SPREAD_KM ? middleOf(offices.map(({ point }) => point)) : undefined;
}

/** Every PIN code that can be placed, with its offices past and present. */
export function placePins({ offices, olderOffices, deliveryOffices, pinPoints }: Sources): Pin[] {
  const older = groupBy(olderOffices, ({ pin }) => pin);
  const delivering = new Set(deliveryOffices.map(({ pin, name }) => pin + keyOfName(tidyName(name))));
  const spot = ({ point }: Office) => `${point.lat},${point.lng}`;
  const matched = offices.filter(({ matchedByName }) => matchedByName);
  const officesAt = countBy(matched, spot);
  const namesakeOf = (office: Office) =>
    office.matchedByName && (officesAt[spot(office)] ?? 0) <= 2 ? office.point : undefined;

  function describe({ pin, name: written }: { pin: string; name: string }, namesake?: Point): PinOffice {
    const name = tidyName(written);
    const [shown, ...others] = neighbourhoodNames[prefixOf(pin)]?.[name] ?? [];
    return {
      names: shown ? [shown, ...others, name] : [name],
      namesake,
      delivers: delivering.has(pin + keyOfName(name)),
      hasEverydayName: shown !== undefined,
      isBestKnown: bestKnownNames[pin] === name,
    };
  }

  return Object.values(groupBy(offices, ({ pin }) => prefixOf(pin))).flatMap((ofRegion) => {
    const pins = Object.entries(groupBy(ofRegion, ({ pin }) => pin));
    const listed = pins.flatMap(([code]) => pinPoints.get(code) ?? []).filter(isInIndia);
    const region = clusterOf(listed.length > 0 ? listed : ofRegion.map(({ point }) => point));
    return pins.flatMap(([code, own]) => {
      const namesakes = own.flatMap((office) => namesakeOf(office) ?? []);
      const point = choosePoint(pinPoints.get(code), region, namesakes, own);
      const typical = own.toSorted((a, b) => a.district.localeCompare(b.district, 'en'))[own.length >> 1];
      if (!point || !typical || reusedPins.has(code)) return [];
      const all = [
        ...own.map((office) => describe(office, namesakeOf(office))),
        ...(older[code] ?? []).map((office) => describe(office)),
      ].filter(({ names }) => keyOfName(names[0]));
      const { district, state } = typical;
      return { code, district, state, point, offices: uniqBy(all, ({ names }) => keyOfName(names[0])) };
    });
  });
}

import type { Database } from '../../platform/database/database';
import { hasWords, type Address, type Part } from './address';
import { isCommon, isNumber } from './name-forms';
import type { PlaceRow } from './place';
import { areasByKey } from './queries';
import { kmBetween } from './rank';
import { keyOf } from './spelling';

/** Words of an address that name a city, town or district. */
export interface Mention {
  /** All that go by the name, largest first. */
  areas: PlaceRow[];
  /** The address without it. */
  rest: Part[];
}

interface Run {
  part: number;
  start: number;
  end: number;
  key: string;
}

const LONGEST_AREA_WORDS = 3;
const SAME_REGION_KM = 60;

export const isCity = ({ kind }: PlaceRow) => kind === 'city';

export const isNearAny = (place: PlaceRow, areas: PlaceRow[]) =>
  areas.some((area) => kmBetween(area, place) <= SAME_REGION_KM);

/** From the end of the address backwards, the longer first: "Navi Mumbai" before "Mumbai". */
function runsOf(parts: Part[]) {
  const runs: Run[] = [];
  for (const [part, { words }] of parts.entries()) {
    for (let end = 1; end <= words.length; end++) {
      for (let start = end - 1; start >= Math.max(0, end - LONGEST_AREA_WORDS); start--) {
        runs.unshift({ part, start, end, key: keyOf(words.slice(start, end)) });
      }
    }
  }
  return runs;
}

const wordsAfter = ({ part, end }: Run, parts: Part[]) => parts[part]?.words.slice(end) ?? [];

/** "Pune City", and the old short PIN code of "Mumbai 53". */
const belongsToCity = (word: string) => word === 'city' || isNumber(word);

const endsAddress = (run: Run, parts: Part[]) =>
  run.part === parts.length - 1 && wordsAfter(run, parts).length === 0;

function without(run: Run, parts: Part[]) {
  const after = wordsAfter(run, parts);
  const pieces = (words: string[]) => [words.slice(0, run.start), after.every(belongsToCity) ? [] : after];
  return parts
    .flatMap((part, index) =>
      index === run.part ? pieces(part.words).map((words) => ({ ...part, words })) : part,
    )
    .filter(hasWords);
}

/** The last one, two or three words, each with what comes before it. */
export const endingsOf = (parts: Part[]) =>
  runsOf(parts)
    .filter((run) => endsAddress(run, parts))
    .map((run) => ({ key: run.key, rest: without(run, parts) }));

/** Cities can stand anywhere in an address. Towns and districts share names with neighbourhoods, so only at its end. */
export async function findMentions(db: Database, { parts, pin, state }: Address) {
  const runs = runsOf(parts);
  const known = await areasByKey(db, { keys: [...runs.map(({ key }) => key), pin ?? ''] });
  const areasNamed = (key: string) =>
    known.filter((area) => area.key === key && area.kind !== 'pin' && (!state || area.state === state));

  /** Of "Vashi, Navi Mumbai, Thane", the city that matters is Navi Mumbai. */
  function narrowed(mention: Mention): Mention {
    for (const { key, rest } of endingsOf(mention.rest)) {
      const areas = areasNamed(key).filter((area) => isCity(area) && isNearAny(area, mention.areas));
      if (areas.length > 0) return narrowed({ areas, rest });
    }
    return mention;
  }

  const cities = runs.flatMap((run) => {
    const areas = areasNamed(run.key);
    const [next = ''] = wordsAfter(run, parts);
    // Mysore Road is in Bengaluru, and Delhi Gate in Ahmedabad.
    const startsOtherName = isCommon(next) && !belongsToCity(next);
    return areas.some(isCity) && !startsOtherName ? { run, areas } : [];
  });
  const towns = endingsOf(parts).map(({ key, rest }) => ({ areas: areasNamed(key), rest }));
  const [city] = cities.slice(0, 1).map(({ run, areas }) => narrowed({ areas, rest: without(run, parts) }));
  const town = towns.find(({ areas }) => areas.length > 0);
  return {
    city,
    town: town?.areas.some(isCity) ? undefined : town,
    pin: known.find(({ key }) => key === pin),
  };
}

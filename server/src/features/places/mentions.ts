import type { Database } from '../../platform/database/database';
import { hasWords, type Address, type Part } from './address';
import { isCommon, isNumber, ownWords } from './name-forms';
import { isCity, isMetro, kmBetween, type PlaceRow } from './place';
import { areasByKey } from './queries';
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

export const isNearAny = (place: PlaceRow, areas: PlaceRow[]) =>
  areas.some((area) => kmBetween(area, place) <= SAME_REGION_KM);

/** From the end of the address backwards, the longer first: "Navi Mumbai" before "Mumbai". */
function runsOf(parts: Part[]) {
  const runs: Run[] = [];
  for (const [part, { words }] of parts.entries()) {
    for (let end = 1; end <= words.length; end++) {
      for (let start = end - 1; start >= Math.max(0, end - LONGEST_AREA_WORDS); start--) {
        const run = words.slice(start, end);
        if (run.length === words.length || ownWords(run).length > 0)
          runs.unshift({ part, start, end, key: keyOf(run) });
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
  const { words = [], isAside = false } = parts[run.part] ?? {};
  const trailing = words.slice(run.end);
  const before = [...parts.slice(0, run.part), { words: words.slice(0, run.start), isAside }].filter(
    hasWords,
  );
  const after = [
    { words: trailing.every(belongsToCity) ? [] : trailing, isAside },
    ...parts.slice(run.part + 1),
  ];
  return [
    ...before,
    ...after.filter(hasWords).map((part) => (before.length > 0 ? { ...part, isAside: true } : part)),
  ];
}

/** The last one, two or three words, each with what comes before it. */
export const endingsOf = (parts: Part[]) =>
  runsOf(parts)
    .filter((run) => endsAddress(run, parts))
    .map((run) => ({ key: run.key, rest: without(run, parts) }));

/** Cities can stand anywhere in an address. Towns and districts share names with neighbourhoods, so only at its end. */
export async function findMentions(db: Database, { parts, pin, state, saysDistrict }: Address) {
  const runs = runsOf(parts);
  const known = await areasByKey(db, { keys: [...runs.map(({ key }) => key), pin ?? ''] });

  function areasNamed(key: string) {
    const areas = known.filter(
      (area) => area.key === key && area.kind !== 'pin' && (!state || area.state === state),
    );
    const districts = areas.filter(({ kind }) => kind === 'district');
    return saysDistrict && districts.length > 0 ? districts : areas;
  }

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

  const ending = towns.find(({ areas }) => areas.length > 0);
  const town = ending?.areas.some(isCity) ? undefined : ending;
  // A town's name can end in a city's.
  const last = cities.find(({ run }) => !town || !endsAddress(run, parts));
  return {
    city: last && narrowed({ areas: last.areas, rest: without(last.run, parts) }),
    /** Not so in "Gandhi Nagar, Hosur", which only begins with a small city's name. */
    isCityCertain: last !== undefined && (last.areas.some(isMetro) || last.run.part + last.run.start > 0),
    town,
    pin: known.find(({ key }) => key === pin),
  };
}

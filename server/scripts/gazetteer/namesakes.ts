import { groupBy } from 'es-toolkit';
import { keyOfName } from '../../src/features/places/spelling';
import type { Entry } from './entry';
import { isWithin } from './geometry';
import type { Town } from './towns';

/** How near two places of one name must be to be taken for the same. */
export const sameWithinKm = (city?: Town) => (city ? 5 : 15);

/** A town and its post office are one place. The earlier entry keeps its name and point. */
function merge(namesakes: Entry[]) {
  const kept: Entry[] = [];
  for (const entry of namesakes) {
    const same = kept.find(({ point, city }) => isWithin(sameWithinKm(city), point, entry.point));
    if (same) {
      same.names = [...same.names, ...entry.names];
      same.prominence = Math.max(same.prominence, entry.prominence);
    } else kept.push({ ...entry });
  }
  return kept;
}

const shownIn = ({ city, district }: Entry) => city ?? district;

/** Delhi has two Shastri Nagars, and a list of suggestions must say which is which. */
const tellApart = (namesakes: Entry[]) =>
  namesakes.map((entry) => {
    const hasDouble = namesakes.some((other) => other !== entry && shownIn(other) === shownIn(entry));
    return hasDouble && entry.code ? { ...entry, name: `${entry.name} (${entry.code})` } : entry;
  });

export const settleNamesakes = (entries: Entry[]) =>
  Object.values(groupBy(entries, ({ name, state }) => `${keyOfName(name)}, ${state}`))
    .map(merge)
    .flatMap(tellApart);

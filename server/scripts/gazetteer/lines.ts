import {
  closestForms,
  formsOf,
  isQualifier,
  LOOSENESS,
  ownWords,
  type NameForm,
} from '../../src/features/places/name-forms';
import { keyOf, keyOfName, wordsOf } from '../../src/features/places/spelling';
import type { Entry } from './entry';

const isUrban = ({ kind, city, reachKm }: Entry) => kind !== 'pin' && (city !== undefined || reachKm > 0);

/** "SR Nagar" for "Sanjeev Reddy Nagar". */
function byInitials(words: string[]): NameForm[] {
  const own = ownWords(words);
  if (own.length < 2 || own.join() !== words.slice(0, -1).join()) return [];
  const initials = own.map((word) => word.charAt(0));
  return [{ key: keyOf([...initials, ...words.slice(-1)]), looseness: LOOSENESS.commonWord }];
}

function formsOfEntry({ kind, names, city }: Entry) {
  const whole = [...new Set(names)].map(wordsOf);
  const exact = whole.map((words) => ({ key: keyOf(words), looseness: 0 }));
  if (kind !== 'locality' && kind !== 'office') return exact;

  const loose = whole.flatMap(formsOf);
  if (!city) return [...exact, ...loose.filter(({ looseness }) => looseness <= LOOSENESS.qualifier)];

  // Neighbouring cities each have a Sector 15, so a sector is searched for under its city's name.
  const [words = []] = whole;
  const inCity = words.every(isQualifier) ? formsOf([...wordsOf(city.names[0]), ...words]) : [];
  const cityKeys = city.names.map(keyOfName);
  return [...exact, ...loose, ...inCity.filter(({ key }) => /\d/.test(key)), ...byInitials(words)].filter(
    ({ key }) => !cityKeys.includes(key),
  );
}

/** The data file's lines, in the columns that features/places/load.ts reads. */
export function linesOf(entries: Entry[]) {
  const lines = entries.map((entry) => {
    const forms = closestForms(formsOfEntry(entry));
    return [
      entry.state,
      entry.district,
      entry.city?.names[0],
      entry.point.lat.toFixed(4),
      entry.point.lng.toFixed(4),
      entry.kind,
      entry.reachKm,
      isUrban(entry),
      entry.prominence.toFixed(1),
      entry.name,
      forms.map(({ key }) => key).join(),
      forms.map(({ looseness }) => looseness).join(),
    ].join('\t');
  });
  // Neighbours share most of their columns, so this order compresses best.
  return lines.sort();
}

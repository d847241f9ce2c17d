import type { Part } from './address';
import { formsOf, isQualifier, isRoad, LOOSENESS, ownWords, type NameForm } from './name-forms';
import { keyOf, wordsOf } from './spelling';

/** Words of an address that may be the name of its neighbourhood. */
export interface Phrase extends NameForm {
  /** How much less it says of where the address is than the best phrase does. */
  doubt: number;
  /** The user may not have finished typing it. */
  isOpen?: boolean;
}

/** Buildings and lanes come first and borrow famous names, and a road can run for 20 km. */
const DOUBT = { perLaterPart: 2, road: 4, aside: 8 };

const isWhole = ({ looseness }: NameForm) => looseness === 0;

/** "6th Block, Koramangala" and "Rohini, Sector 7" are each one name. */
function withNeighbours({ words }: Part, neighbours: (Part | undefined)[]) {
  return neighbours.flatMap((other) =>
    other?.words.every(isQualifier) ? formsOf([...words, ...other.words]).filter(isWhole) : [],
  );
}

/** Neighbouring cities use the same numbers, so a sector is looked for only under a name. */
function sectorsOf(areaNames: string[], { words }: Part) {
  const number = words.find((_, position) => words[position - 1] === 'sector');
  return number ? areaNames.map((name) => ({ key: keyOf([...wordsOf(name), number]), looseness: 0 })) : [];
}

function doubtOf({ words, isAside }: Part, laterParts: Part[]) {
  const later = laterParts.filter((part) => !part.isAside).length;
  return later * DOUBT.perLaterPart + (isRoad(words) ? DOUBT.road : 0) + (isAside ? DOUBT.aside : 0);
}

/** With the area known, any part of the address may name the place. */
export function phrasesWithin(parts: Part[], areaNames: string[]): Phrase[] {
  const lastNamed = parts.findLastIndex(({ isAside }) => !isAside);
  return parts.flatMap((part, position) => {
    const { words } = part;
    const doubt = doubtOf(part, parts.slice(position + 1));
    const isName = !words.every(isQualifier);
    const joined = isName ? withNeighbours(part, [parts[position - 1], parts[position + 1]]) : [];
    const openKey = position === lastNamed && ownWords(words).length > 0 && keyOf(words);
    return [
      ...[...joined, ...sectorsOf(areaNames, part)].map((form) => ({
        ...form,
        doubt: doubt - DOUBT.perLaterPart,
      })),
      ...(isName ? formsOf(words) : []).map((form) => ({ ...form, doubt, isOpen: form.key === openKey })),
    ];
  });
}

/** With no city to check it against, only a name that accounts for the address's last words will do. */
export function phrasesAnywhere({ words }: Part): Phrase[] {
  const own = ownWords(words);
  const [bare, lastWord] = [keyOf(own), keyOf(own.slice(-1))];
  return formsOf(words)
    .filter(
      ({ key, looseness }) =>
        looseness === 0 || key === bare || (looseness === LOOSENESS.qualifier && key.includes(lastWord)),
    )
    .map((form) => ({ ...form, doubt: 0, isOpen: form.key === keyOf(words) }));
}

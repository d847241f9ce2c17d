import type { Part } from './address';
import { closestForms, formsOf, isQualifier, isRoad, LOOSENESS, ownWords, type NameForm } from './name-forms';
import { keyOf, wordsOf } from './spelling';

/** Words of an address that may be the name of its neighbourhood. */
export interface Phrase extends NameForm {
  /** How much less it says of where the address is than the best phrase does. */
  doubt: number;
  /** The user may not have finished typing it. */
  isOpen?: boolean;
}

/** Buildings and lanes come first and borrow famous names, and a road can run for 20 km. */
const DOUBT = { perLaterPart: 2, road: 4, landmark: 8 };

const isWhole = ({ looseness }: NameForm) => looseness === 0;

/** "6th Block, Koramangala" and "Rohini, Sector 7" are each one name. */
function withNeighbours({ words }: Part, neighbours: (Part | undefined)[]) {
  return neighbours.flatMap((other) =>
    other?.words.every(isQualifier) ? formsOf([...words, ...other.words]).filter(isWhole) : [],
  );
}

/** Sectors are stored under their city's name, since neighbouring cities use the same numbers. */
function sectorsOf(city: string, { words }: Part) {
  const number = words.find((_, position) => words[position - 1] === 'sector');
  return number ? [{ key: keyOf([...wordsOf(city), number]), looseness: 0 }] : [];
}

/** With the city known, any part of the address may name the place. */
export function phrasesInCity(parts: Part[], city: string): Phrase[] {
  return parts.flatMap((part, position) => {
    const laterParts = parts.slice(position + 1).filter(({ isLandmark }) => !isLandmark).length;
    const doubt =
      laterParts * DOUBT.perLaterPart +
      (isRoad(part.words) ? DOUBT.road : 0) +
      (part.isLandmark ? DOUBT.landmark : 0);
    const fuller = [
      ...withNeighbours(part, [parts[position - 1], parts[position + 1]]),
      ...sectorsOf(city, part),
    ];
    const isLast = position === parts.length - 1 && ownWords(part.words).length > 0;
    return [
      ...fuller.map((form) => ({ ...form, doubt: doubt - DOUBT.perLaterPart })),
      ...formsOf(part.words).map((form) => ({
        ...form,
        doubt,
        isOpen: isLast && form.key === keyOf(part.words),
      })),
    ];
  });
}

/** With no city to check it against, only a name that accounts for the address's last words will do. */
export function phrasesAnywhere({ words }: Part): Phrase[] {
  const forms = formsOf(words);
  const bare = keyOf(ownWords(words));
  return closestForms(
    forms.filter(({ key, looseness }) => looseness <= LOOSENESS.qualifier || key === bare),
  ).map((form) => ({ ...form, doubt: 0, isOpen: form.key === keyOf(words) }));
}

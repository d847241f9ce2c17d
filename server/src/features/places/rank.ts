import { metresBetween, type Point } from '@oddjobs/core/geo';
import { distance } from 'fastest-levenshtein';
import type { Phrase } from './phrases';
import type { PlaceRow } from './place';
import type { Candidate } from './queries';

/** On the scale of a name's looseness. */
const MISFIT = { unfinished: 3, misspelt: 3, worstAccepted: 4 };

/** A city that is named in full comes before the "Mysore Road" round the corner. */
const NAMED_CITY_BONUS = 3;

export interface Match {
  place: PlaceRow;
  /** The lower, the likelier. */
  cost: number;
}

const consonantsOf = (key: string) => key.replace(/[aeiou]/g, '');
const digitsOf = (key: string) => key.replace(/\D/g, '');

/** Thousands of names share these, so they say nothing for a likeness. */
const COMMON_ENDING = /(?:nagar|coloni|laiaut|road|vihar|[hp]ali|pur|abad)+$/;

/** Vowels are spelt freely. A wrong consonant makes another name, unless the name is long. */
function isMisspelling(typed: string, key: string) {
  if (digitsOf(typed) !== digitsOf(key)) return false;
  const length = key.replace(COMMON_ENDING, '').length;
  const edits = distance(typed, key);
  const consonantEdits = distance(consonantsOf(typed), consonantsOf(key));
  if (consonantEdits > 0) return typed[0] === key[0] && edits <= (length >= 10 ? 2 : length >= 7 ? 1 : 0);
  // Indian scripts leave the short a unwritten.
  const lacksOnlyAs = typed.replaceAll('a', '') === key.replaceAll('a', '');
  return (lacksOnlyAs && key.length >= 6) || edits <= (length >= 7 ? 2 : length >= 5 ? 1 : 0);
}

function misfitOf(phrase: Phrase, { key, looseness }: Candidate) {
  const leftOut = phrase.looseness + looseness;
  if (key === phrase.key) return leftOut;
  if (phrase.isOpen && key.startsWith(phrase.key)) return leftOut + MISFIT.unfinished;
  const couldPass = leftOut + MISFIT.misspelt <= MISFIT.worstAccepted;
  return couldPass && isMisspelling(phrase.key, key) ? leftOut + MISFIT.misspelt : Infinity;
}

/** The candidates that fit a phrase well enough to be offered. */
export const matchesAmong = (candidates: Candidate[], phrases: Phrase[]): Match[] =>
  candidates.flatMap((place) =>
    phrases.flatMap((phrase) => {
      const misfit = misfitOf(phrase, place);
      const bonus = place.kind === 'city' && misfit === 0 ? NAMED_CITY_BONUS : 0;
      return misfit <= MISFIT.worstAccepted
        ? { place, cost: misfit + phrase.doubt - place.prominence - bonus }
        : [];
    }),
  );

export const kmBetween = (from: Point, to: Point) => metresBetween(from, to) / 1000;

/** About 1 at 5 km, 4 at 100 km and 7 at 1,000 km. */
export const costOfDistance = (place: Point, from?: Point) =>
  from ? 3 * Math.log10(1 + kmBetween(from, place) / 5) : 0;

/** Each place once, best first. */
export function ranked(matches: Match[], position?: Point) {
  const places = matches
    .map(({ place, cost }) => ({ place, cost: cost + costOfDistance(place, position) }))
    .sort((a, b) => a.cost - b.cost || a.place.name.length - b.place.name.length)
    .map(({ place }) => [place.id, place] as const);
  return [...new Map(places).values()];
}

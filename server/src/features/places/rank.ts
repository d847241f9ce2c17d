import type { Point } from '@oddjobs/core/geo';
import { sortBy, uniqBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { LOOSENESS } from './name-forms';
import type { Phrase } from './phrases';
import { isCentre, isCity, kmBetween, type PlaceRow } from './place';
import type { Candidate } from './queries';
import { keyOfName } from './spelling';

/** On the scale of a name's looseness. */
const MISFIT = { unfinished: 2.5, unfinishedOtherName: 4, misspelt: 3, worstAccepted: 4 };

/** A city that is named in full comes before the "Mysore Road" round the corner. */
const NAMED_CITY_BONUS = 3;

export interface Match {
  place: PlaceRow;
  /** The lower, the likelier. */
  cost: number;
}

const consonantsOf = (key: string) => key.replace(/[aeiouh]/g, '');
const firstSoundOf = (key: string) => consonantsOf(key.charAt(0));
const digitsOf = (key: string) => key.replace(/\D/g, '');

/** Thousands of names share these, so they say nothing for a likeness. */
const COMMON_ENDING = /(?:nagar|coloni|laiaut|road|vihar|[hp]ali|pur|abad|agrahara)+$/;

/** Vowels are spelt freely. A wrong consonant makes another name, unless the name is long. */
function isMisspelling(typed: string, key: string) {
  if (digitsOf(typed) !== digitsOf(key) || firstSoundOf(typed) !== firstSoundOf(key)) return false;
  const length = key.replace(COMMON_ENDING, '').length;
  const edits = distance(typed, key);
  const consonantEdits = distance(consonantsOf(typed), consonantsOf(key));
  if (consonantEdits > 0) return edits <= (length >= 10 ? 2 : length >= 7 ? 1 : 0);
  // Indian scripts leave the short a unwritten, and speech turns Marathahalli into Marathalli.
  const lacksOnlyAs = typed.replace(/ah?/g, '') === key.replace(/ah?/g, '');
  return (lacksOnlyAs && key.length >= 6) || edits <= (length >= 7 ? 2 : length >= 5 ? 1 : 0);
}

function misfitOf(phrase: Phrase, place: Candidate) {
  const { key, looseness, name, city } = place;
  if (isCentre(place) && phrase.looseness > 0) return Infinity;
  // Koregaon Park is in Pune, and the village of Koregaon an hour away.
  if (!city && phrase.looseness > LOOSENESS.qualifier) return Infinity;
  const leftOut = phrase.looseness + looseness;
  if (key === phrase.key) return leftOut;
  if (phrase.isOpen && key.startsWith(phrase.key)) {
    return (
      leftOut + (keyOfName(name).startsWith(phrase.key) ? MISFIT.unfinished : MISFIT.unfinishedOtherName)
    );
  }
  const couldPass = leftOut + MISFIT.misspelt <= MISFIT.worstAccepted;
  return couldPass && isMisspelling(phrase.key, key) ? leftOut + MISFIT.misspelt : Infinity;
}

/** The candidates that fit a phrase well enough to be offered. */
export const matchesAmong = (candidates: Candidate[], phrases: Phrase[]): Match[] =>
  candidates.flatMap((place) =>
    phrases.flatMap((phrase) => {
      const misfit = misfitOf(phrase, place);
      const bonus = isCity(place) && misfit === 0 ? NAMED_CITY_BONUS : 0;
      return misfit <= MISFIT.worstAccepted
        ? { place, cost: misfit + phrase.doubt - place.prominence - bonus }
        : [];
    }),
  );

/** About 1 at 5 km, 4 at 100 km and 7 at 1,000 km. */
export const costOfDistance = (place: Point, from?: Point) =>
  from ? 3 * Math.log10(1 + kmBetween(from, place) / 5) : 0;

export function bestFirst(matches: Match[], position?: Point) {
  const sorted = sortBy(matches, [
    ({ place, cost }) => cost + costOfDistance(place, position),
    ({ place }) => place.name.length,
  ]);
  return uniqBy(sorted, ({ place }) => place.id).map(({ place }) => place);
}

import { sortBy, uniqBy } from 'es-toolkit';
import { DIVISIONS, keyOf } from './spelling';

/** A key that a name may go by, and how much of the name it leaves out. */
export interface NameForm {
  key: string;
  looseness: number;
}

/** What leaving out each kind of word costs. */
export const LOOSENESS = { qualifier: 1, commonWord: 3, otherWord: 4 };

const LONGEST_NAME_WORDS = 7;

const wordSet = (words: string) => new Set(words.split(/\s+/));

const DIRECTIONS = wordSet('east west north south');

/** Never left off the end of a name: Sarjapur Road is 13 km from Sarjapur. */
const ROADS = wordSet('road marg salai sarani highway expressway bypass');

/** Never left off the start: New Ashok Nagar is across Delhi from Ashok Nagar. */
const TWINS = wordSet('new navi greater');

/** What ends the name of a neighbourhood, or of something in it that is named after it. */
const COMMON_WORDS = wordSet(`nagar colony layout extension enclave vihar puram puri bagh garden gardens park
  town township city village gaon bazar market industrial estate area midc cantonment camp campus lake hills
  railway metro bus station stand stop depot terminal terminus junction circle chowk naka gate signal post po`);

/** What ends the part of an address that comes before the neighbourhood. */
const HOUSE_WORDS = wordSet(`flat plot house door shop room no floor wing cross main street lane gali avenue
  apartment building bldg tower towers residency heights society chs complex villa villas nivas mansion`);

export const isNumber = (word: string) => /^\d/.test(word);

export const isRoad = (words: string[]) => ROADS.has(words.at(-1) ?? '');

/** True of "West", "5th Block" and "Pocket A", which narrow a neighbourhood down. */
export const isQualifier = (word: string, position: number, words: string[]) =>
  isNumber(word) ||
  DIRECTIONS.has(word) ||
  DIVISIONS.has(word) ||
  (word.length === 1 &&
    [words[position - 1], words[position + 1]].some((next = '') => DIVISIONS.has(next) || isNumber(next)));

export const isCommon = (word: string) => COMMON_WORDS.has(word) || HOUSE_WORDS.has(word) || ROADS.has(word);

/** The words that tell a name from others: "Gandhi" of "Gandhi Nagar Phase 2". */
export const ownWords = (words: string[]) =>
  words.filter((word, position) => !isQualifier(word, position, words) && !isCommon(word));

function costOfStartingAt(start: number, words: string[]) {
  const before = words[start - 1];
  if (before === undefined) return 0;
  if (TWINS.has(before)) return Infinity;
  return isQualifier(before, start - 1, words) || isCommon(before)
    ? LOOSENESS.qualifier
    : LOOSENESS.otherWord;
}

function costOfEndingAt(end: number, words: string[]) {
  const [next, afterNext = ''] = words.slice(end);
  if (next === undefined) return 0;
  if (ROADS.has(next === 'main' ? afterNext : next)) return Infinity;
  if (isQualifier(next, end, words)) return LOOSENESS.qualifier;
  return isCommon(next) || isCommon(words[end - 1] ?? '') ? LOOSENESS.commonWord : LOOSENESS.otherWord;
}

/** "5th Block Koramangala" and "Koramangala Block V" are both "Koramangala 5". */
function inUsualOrder(words: string[]) {
  const name = words.filter((word, position) => !isQualifier(word, position, words));
  const qualifiers = words.filter(isQualifier).filter((word) => !DIVISIONS.has(word));
  return name.length > 0 ? [...name, ...qualifiers] : words;
}

function loosenessOfRun(start: number, end: number, words: string[]) {
  const run = words.slice(start, end);
  if (run.length === words.length) return 0;
  if (ownWords(run).length === 0 || run.join('').length < 3) return Infinity;
  const costs = [costOfStartingAt(start, words), costOfEndingAt(end, words)] as const;
  const looseness = Math.max(...costs);
  // "Rajiv Gandhi Nagar" is not a part of "Gandhi Nagar", and short words are in too many names.
  const isOtherName = costs[0] === LOOSENESS.otherWord && (start === 1 || run.some(isCommon));
  const isTooShort = looseness === LOOSENESS.otherWord && run.join('').length < 5;
  return isOtherName || isTooShort ? Infinity : looseness;
}

/** Each key once, at its closest, closest first. */
export const closestForms = (forms: NameForm[]) => uniqBy(sortBy(forms, ['looseness']), ({ key }) => key);

/** Every run of words that could stand for the whole. Stored names and typed ones both go through this. */
export function formsOf(words: string[]) {
  const forms: NameForm[] = [];
  for (let start = 0; start < words.length; start++) {
    for (let end = Math.min(words.length, start + LONGEST_NAME_WORDS); end > start; end--) {
      const looseness = loosenessOfRun(start, end, words);
      if (looseness === Infinity) continue;
      const run = words.slice(start, end);
      forms.push({ key: keyOf(run), looseness }, { key: keyOf(inUsualOrder(run)), looseness });
    }
  }
  return closestForms(forms);
}

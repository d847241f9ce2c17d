import { plain } from '@oddjobs/core/fields/text';
import { keyOf, keyOfName, wordsOf } from './spelling';
import { statesByKey } from './states';

/** What stands between two commas. */
export interface Part {
  words: string[];
  /** A landmark, or what trails after the city. */
  isAside: boolean;
}

export interface Address {
  parts: Part[];
  pin?: string;
  state?: string;
  /** It says "Pune district", which is more than the city. */
  saysDistrict: boolean;
}

const PIN = /(?:\bpin ?(?:code)?\W*)?(?<!\d)([1-8]\d\d) ?(\d{3})(?!\d)/gi;
const PHONE = /(?:\b(?:ph|phone|mob|mobile)\W*)?(?:\+91\W?|\b0?)[6-9]\d{4} ?\d{5}\b/gi;
const SEPARATOR = /[,;|\n।]|\s[-–—]\s|\b(?=(?:near|nr|opp|opposite|behind|beside|next to)\b)/i;
const LANDMARK_WORDS = new Set(['near', 'opposite', 'behind', 'beside', 'next']);
const FILLERS = new Set([...LANDMARK_WORDS, 'to', 'dist', 'distt', 'district', 'taluk', 'taluka', 'tehsil']);
const COUNTRY_KEYS = new Set(['India', 'भारत'].map(keyOfName));
const LONGEST_STATE_WORDS = 8;

// An address ends in its place, so these bound the work without losing it.
const MOST_PARTS = 10;
const MOST_WORDS_IN_PART = 20;

function readPart(text: string): Part {
  const words = wordsOf(text).slice(-MOST_WORDS_IN_PART);
  const telling = words.filter((word) => !FILLERS.has(word));
  // Alone, "to" is the first letters of a name.
  return { words: words.length > 1 ? telling : words, isAside: LANDMARK_WORDS.has(words[0] ?? '') };
}

export const hasWords = ({ words }: Part) => words.length > 0;

/** Takes one of these names off the end of an address, unless that would leave nothing. */
function takeEnding(parts: Part[], keys: { has: (key: string) => boolean }) {
  const last = parts.at(-1);
  for (let count = LONGEST_STATE_WORDS; last && count > 0; count--) {
    const key = keyOf(last.words.slice(-count));
    const rest = parts.with(-1, { ...last, words: last.words.slice(0, -count) }).filter(hasWords);
    if (keys.has(key) && rest.length > 0) return { key, rest };
  }
  return { key: '', rest: parts };
}

export function readAddress(typed: string): Address {
  const text = plain(typed).replace(PHONE, ',');
  const pin = [...text.matchAll(PIN)].at(-1)?.slice(1).join('');
  const parts = text.replace(PIN, ',').split(SEPARATOR).map(readPart).filter(hasWords).slice(-MOST_PARTS);
  const { key, rest } = takeEnding(takeEnding(parts, COUNTRY_KEYS).rest, statesByKey);
  return { parts: rest, pin, state: statesByKey.get(key), saysDistrict: /\bdist(?:t|rict)?\b/i.test(text) };
}

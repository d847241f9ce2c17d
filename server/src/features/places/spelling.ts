import anyAscii from 'any-ascii';

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth'];

/** Each word with its abbreviations, and with what its Hindi becomes in Latin letters. */
const SHORT_FORMS = {
  apartment: 'apartments apt apts appt',
  bazar: 'bazaar bzr',
  block: 'blk',
  cantonment: 'cantt cant',
  colony: 'col clny koloni',
  east: 'purv',
  extension: 'ext extn extention',
  floor: 'flr',
  industrial: 'ind indl',
  junction: 'jn jct',
  layout: 'lyt',
  market: 'mkt',
  nagar: 'ngr nagara',
  near: 'nr',
  opposite: 'opp',
  phase: 'ph phej',
  railway: 'rly',
  road: 'rd rod',
  sector: 'sec sect sektr',
  station: 'stn rs',
  village: 'vill vpo',
  west: 'pscim',
};

const FULL_WORDS = new Map([
  ...Object.entries(SHORT_FORMS).flatMap(([word, forms]) =>
    forms.split(' ').map((form) => [form, word] as const),
  ),
  ...ORDINALS.map((word, index) => [word, String(index + 1)] as const),
]);

/** The numbered parts of a neighbourhood. */
export const DIVISIONS = new Set(['block', 'stage', 'phase', 'sector', 'node', 'pocket', 'pkt', 'part']);

/** Devanagari's nasal dot sounds as an n, except before p, b and m. */
const NASAL_DOT = /[\u0901\u0902](?![\u092a-\u092e])/g;

function expand(word: string, position: number, words: string[]) {
  const [before = '', after = ''] = [words[position - 1], words[position + 1]];
  const endsName = before.length > 1 && after.length !== 1;
  if (word === 'e' && endsName) return 'east';
  if (word === 'w' && endsName) return 'west';
  // A lone I or V is more often an initial, as in "C V Raman Nagar".
  const counts = word.length > 1 || DIVISIONS.has(before) || DIVISIONS.has(after) || (endsName && !after);
  return counts && ROMAN_NUMERALS.includes(word) ? String(ROMAN_NUMERALS.indexOf(word) + 1) : word;
}

/** The words of a text in any script: in small Latin letters, with abbreviations and numerals spelt one way. */
export function wordsOf(text: string) {
  const letters = text.replace(NASAL_DOT, 'n').replace(/[\p{So}\p{Sk}]/gu, ' ');
  const latin = anyAscii(letters)
    .toLowerCase()
    .replaceAll("'", '')
    .replace(/(\d|\b(?:i+|iv|vi*))(?:st|nd|rd|th)\b/g, '$1');
  return (latin.match(/[a-z]+|\d+/g) ?? []).map((word) => FULL_WORDS.get(word) ?? word).map(expand);
}

/** Indian names have no fixed Latin spelling. These bring the usual ones together. */
const ALIKE: [RegExp, string][] = [
  [/(?<=.)(?:puram?|pore)\b/g, 'pur'],
  [/(?<=.)pett?(?:ai|a|ah|e)\b/g, 'pet'],
  [/(?<=.)palle\b/g, 'palli'],
  [/(?<=.)gun(?:ge|j)\b/g, 'ganj'],
  [/ /g, ''],
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/ow|ou/g, 'au'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/f/g, 'p'],
  [/x/g, 'ks'],
  [/ck|q/g, 'k'],
  [/(?<=[^aeiou\d])h+/g, ''],
  [/([a-z])\1+/g, '$1'],
];

/** What names are compared by. "Kukatpally" and "Kukat Palli" have one key. */
export const keyOf = (words: string[]) =>
  ALIKE.reduce((key, [spelling, usual]) => key.replace(spelling, usual), words.join(' '));

export const keyOfName = (name: string) => keyOf(wordsOf(name));

/** A letter, the consonants that a virama joins to it, and their vowel signs: the प्रि of प्रिया. */
const FIRST_SYLLABLE =
  /\p{L}(?:(?:\u094d|\u09cd|\u0a4d|\u0acd|\u0b4d|\u0bcd|\u0c4d|\u0ccd|\u0d4d)\p{L}|\p{M})*/u;

/** The first and last names' capitals. In a script with none, two would read as a word, so it gives one. */
export function initialsOf(name: string) {
  const [first = '', ...others] = name.split(/[\s.]+/).flatMap((word) => FIRST_SYLLABLE.exec(word) ?? []);
  const hasCapitals = first.toUpperCase() !== first.toLowerCase();
  return hasCapitals ? (first + (others.at(-1) ?? '')).toUpperCase() : first;
}

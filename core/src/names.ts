const TITLE = /^(mr|mrs|ms|miss|dr|prof|shri|sri|smt|md|mohd|डॉ|श्री|श्रीमती)\.?$/i;

/** A lone letter, or up to two and a dot, as Indian scripts need for one English letter: के., எஸ். */
const INITIAL = /^(.|(\p{L}\p{M}*){1,2}\.)$/u;

/** What a stranger may know someone by: the first word that is not an initial or a title. */
export function firstName(name: string) {
  const words = name.match(/[^\s.,]+\.?/g) ?? [];
  const given = words.find((word) => !INITIAL.test(word) && !TITLE.test(word)) ?? words[0];
  return given?.replace('.', '') ?? name;
}

const TITLE = /^(mr|mrs|ms|miss|dr|prof|shri|sri|smt|md|mohd|डॉ|श्री|श्रीमती)$/i;

/** What a stranger may know someone by: the first word that is not an initial or a title. */
export function firstName(name: string) {
  const words = name.split(/[\s.,]+/).filter(Boolean);
  return words.find((word) => word.length > 1 && !TITLE.test(word)) ?? words[0] ?? name;
}

export const languages = ['en', 'hi'] as const;

export type Language = (typeof languages)[number];

/** Each language in its own words, so that someone lost in another can find theirs. */
export const languageNames: Record<Language, string> = { en: 'English', hi: 'हिन्दी' };

/** The keys of an English section, so that a missing or stray key fails the type check. */
export type Translation<English> = {
  readonly [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

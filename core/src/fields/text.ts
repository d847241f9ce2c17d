import * as z from 'zod';
import type { FieldProblem } from '../errors';
import type { Range } from '../limits';
import { problem } from './problems';

/** NUL and lone surrogates, neither of which PostgreSQL can store. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Direction marks and zero-width characters, which ride along when text is copied from a chat or contact. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** The zero of Arabic and Urdu, then of each script from Devanagari to Malayalam. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66];

/** Counts code points, as PostgreSQL and JSON Schema do. */
export const lengthOf = (value: string) => Array.from(value).length;

/** For numbers and codes, not prose: any script's digits become 0-9 and invisible marks go. */
export const plain = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/[\u0660-\u0d6f]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((first) => code >= first && code <= first + 9);
      return zero === undefined ? character : String(code - zero);
    })
    .trim();

/** A string that is kept exactly, outer spaces included. */
export const exactText = ({ min, max }: Range, tooShort: FieldProblem, tooLong = tooShort) =>
  z
    .string(problem(min > 0 ? tooShort : 'invalid'))
    .refine((value) => !UNSTORABLE.test(value), problem('textUnreadable'))
    .refine((value) => lengthOf(value) >= min, problem(tooShort))
    .refine((value) => lengthOf(value) <= max, problem(tooLong))
    .meta({ minLength: min, maxLength: max });

/** Prose: kept as typed but for outer spaces and Windows line ends. What shows as nothing is nothing. */
export const text = (range: Range, tooShort: FieldProblem, tooLong = tooShort) =>
  z
    .string(problem(range.min > 0 ? tooShort : 'invalid'))
    .overwrite((value) => (value.replace(INVISIBLE, '').trim() ? value.replace(/\r\n?/g, '\n').trim() : ''))
    .meta({ minLength: range.min, maxLength: range.max })
    .pipe(exactText(range, tooShort, tooLong));

/** Prose that may be left out. Blank and absent both become null. */
export const optionalText = ({ max }: Range, tooLong: FieldProblem) =>
  text({ min: 0, max }, tooLong)
    .nullish()
    .transform((value) => value || null);

/** A code such as an IFSC, which people type in either case and in groups. */
export const typedCode = (pattern: RegExp, invalid: FieldProblem) =>
  z
    .string(problem(invalid))
    .overwrite((value) => plain(value).replace(/[\s-]/g, '').toUpperCase())
    .refine((value) => pattern.test(value), problem(invalid));

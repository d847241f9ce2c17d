import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import { lengths, limits } from '../limits';
import { problem, reject } from './problems';
import { exactText, plain, text, typedCode } from './text';

export const name = text(lengths.name, 'nameRequired', 'nameTooLong');

export const email = z
  .string(problem('emailRequired'))
  .overwrite((typed) => plain(typed).toLowerCase())
  .min(lengths.email.min, problem('emailRequired'))
  .max(lengths.email.max, problem('emailInvalid'))
  .pipe(z.email(problem('emailInvalid')));

const INDIAN_DIGITS = 10;

/** In E.164. A number is Indian unless it names another country. */
export const phone = z.string(problem('phoneRequired')).transform((typed, context) => {
  const tidy = plain(typed).replace(/^\(\+/, '+(');
  if (tidy === '') return reject(context, 'phoneRequired');
  const parsed = parsePhoneNumberFromString(tidy, { defaultCountry: 'IN', extract: false });
  // The library also allows India's shorter and longer service numbers, which are nobody's own.
  const isService = parsed?.country === 'IN' && parsed.nationalNumber.length !== INDIAN_DIGITS;
  return parsed?.isValid() && !isService ? parsed.format('E.164') : reject(context, 'phoneInvalid');
});

export const newPassword = exactText(lengths.password, 'passwordLength');

export const currentPassword = exactText(
  { ...lengths.password, min: 1 },
  'passwordRequired',
  'passwordWrong',
);

export const resetCode = typedCode(new RegExp(`^\\d{${limits.resetCodeDigits}}$`), 'resetCodeFormat');

const calendarDate = z.iso.date();

/** YYYY-MM-DD, or null if left blank. The age depends on today, so `birthdayProblem` checks that. */
export const birthday = z
  .string(problem('birthdayInvalid'))
  .trim()
  .refine(
    (date) => date === '' || (date >= '1900' && calendarDate.safeParse(date).success),
    problem('birthdayInvalid'),
  )
  .meta({ format: 'date' })
  .nullable()
  .transform((date) => date || null);

/** A birthday as a form takes it: day first, as India writes dates. */
export const typedBirthday = z
  .string()
  .transform((typed): string | null => {
    const tidy = plain(typed).replace(/^(\d{2})(\d{2})(\d{4})$/, '$1/$2/$3');
    const [, day, month, year] = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{4})$/.exec(tidy) ?? [];
    return day && month && year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : tidy;
  })
  .pipe(birthday);

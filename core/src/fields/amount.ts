import * as z from 'zod';
import type { FieldProblem } from '../errors';
import { limits } from '../limits';
import { problem, reject } from './problems';
import { plain } from './text';

const CURRENCY = String.raw`(?:₹|rupees?|rs\.?|inr|रुपये|रुपए|र[ुू]\.?)`;
const AROUND_THE_NUMBER = new RegExp(String.raw`^${CURRENCY}|(?:/[-=]?|${CURRENCY}|only|\s)+$`, 'gi');
const WHOLE_RUPEES = /^(\d*|\d{1,3}(,\d{3})+|\d{1,2}(,\d{2})+,\d{3})$/;
const LONGEST_AMOUNT = 40;

/** Reads rupees as people write them. What could mean two amounts is refused, never guessed. */
function readPaise(typed: string): number | FieldProblem {
  const tidy = plain(typed);
  if (tidy.length > LONGEST_AMOUNT) return 'amountNotANumber';
  const number = tidy.replace(AROUND_THE_NUMBER, '').trim().replace(/,? +/g, ',');
  if (number === '') return 'amountRequired';
  if (/^[-−–]/.test(number)) return 'amountNegative';
  if (!/^[\d,.]+$/.test(number) || !/\d/.test(number)) return 'amountNotANumber';

  const [rupees = '', paise = '', ...extra] = number.split('.');
  if (extra.length > 0 || !/^\d{0,2}$/.test(paise)) return 'amountDecimals';
  if (!WHOLE_RUPEES.test(rupees)) return 'amountCommas';
  return Number(rupees.replaceAll(',', '') + paise.padEnd(2, '0'));
}

/** A form's text, as paise. Pipe it into the rule that the API has for that amount. */
export const typedRupees = z.string(problem('amountRequired')).transform((typed, context) => {
  const paise = readPaise(typed);
  return typeof paise === 'number' ? paise : reject(context, paise);
});

/** A budget or an offer. */
export const pricePaise = z
  .int(problem('priceRange'))
  .min(limits.pricePaise.min, problem('priceRange'))
  .max(limits.pricePaise.max, problem('priceRange'));

/** A tip, which is at most the job's price. */
export const tipPaise = (jobPricePaise: number) =>
  z.int(problem('tipRange')).min(0, problem('tipRange')).max(jobPricePaise, problem('tipRange'));

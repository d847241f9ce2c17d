import { limits } from './limits';

/** Rounds half up, in whole numbers throughout so that no float error reaches the result. */
export const percentOf = (paise: number, percent: number) => Math.floor((paise * percent + 50) / 100);

/** What a customer pays for an offer. The helper receives the whole `amountPaise`. */
export function billFor(amountPaise: number) {
  const feePaise = percentOf(amountPaise, limits.feePercent);
  return { amountPaise, feePaise, totalPaise: amountPaise + feePaise };
}

/** 11000050 becomes "110000.50": the form that banks and UPI links take. */
export const decimalRupees = (paise: number) =>
  `${Math.floor(paise / 100)}.${String(paise % 100).padStart(2, '0')}`;

/** 11000000 becomes "₹1,10,000". Not left to Intl, whose grouping differs between phones. */
export function formatRupees(paise: number) {
  const grouped = decimalRupees(Math.abs(paise)).replace(/\B(?=(\d{2})*\d{3}\.)/g, ',');
  return `${paise < 0 ? '−' : ''}₹${grouped.replace(/\.00$/, '')}`;
}

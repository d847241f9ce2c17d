import { common } from '@oddjobs/core/texts/en/common';
import type { ReportReason } from '../../platform/database/tables';

const timeZone = 'Asia/Kolkata';

const day = new Intl.DateTimeFormat('en-IN', { timeZone, dateStyle: 'medium' });
const moment = new Intl.DateTimeFormat('en-IN', { timeZone, dateStyle: 'medium', timeStyle: 'short' });
const number = new Intl.NumberFormat('en-IN');

export const formatDay = (date: Date | string) => day.format(new Date(date));

export const formatMoment = (date: Date) => moment.format(date);

export const formatCount = (count: number) => number.format(count);

export const countOf = (count: number, noun: string) =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

export const userName = (name: string | null) => name || 'Deleted account';

export const jobTitle = (title: string | null) => title || common.removedRequest;

export const reportReasons: Record<ReportReason, string> = {
  unsafe: 'Unsafe',
  abusive: 'Abusive',
  scam: 'A scam',
  inappropriate: 'Inappropriate',
  other: 'Something else',
};

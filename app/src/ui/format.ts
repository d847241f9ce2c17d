import { languages, type Language } from '@oddjobs/core/texts/languages';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../device/device';

/** A Date, or the API's text for an instant or a calendar date. */
type When = Date | string;

const calendars: Record<Language, { locale: Locale; dayAndMonth: string }> = {
  en: { locale: enIN, dayAndMonth: 'd MMM' },
  hi: { locale: hi, dayAndMonth: 'd MMMM' },
};

// Unlike `new Date`, parseISO keeps a birthday on its day in zones west of Greenwich.
const dateOf = (when: When) => (typeof when === 'string' ? parseISO(when) : when);

const daysBetween = (from: When, to: When) => differenceInCalendarDays(dateOf(to), dateOf(from));

function partOfDay(hour: number) {
  if (hour < 4 || hour >= 20) return 'night';
  if (hour < 12) return 'morning';
  return hour < 16 ? 'afternoon' : 'evening';
}

/** Words dates in the phone's zone, with the digits 0-9 in every language. */
export function createFormat(language: Language, t: TFunction, now: () => Date) {
  const { locale, dayAndMonth } = calendars[language];
  const print = (when: When, pattern: string) => format(dateOf(when), pattern, { locale });

  const date = (when: When) => print(when, `${dayAndMonth} yyyy`);

  const shortDate = (when: When) => print(when, dayAndMonth);

  const time = (when: When) =>
    t(`ui.clock.${partOfDay(dateOf(when).getHours())}`, {
      time: print(when, 'h:mm'),
      half: print(when, 'aaa'),
    });

  function day(when: When) {
    const ahead = daysBetween(now(), when);
    if (ahead === 0) return t('ui.today');
    if (ahead === -1) return t('ui.yesterday');
    // Hindi has one word for yesterday and tomorrow, so its text adds the date.
    if (ahead === 1) return t('ui.tomorrow', { date: shortDate(when) });
    return dateOf(when).getFullYear() === now().getFullYear()
      ? print(when, `EEE, ${dayAndMonth}`)
      : date(when);
  }

  const dayAndTime = (when: When) => `${day(when)}, ${time(when)}`;

  const timeWindow = (start: When | null, end: When | null) =>
    start && end && `${dayAndTime(start)} – ${daysBetween(start, end) === 0 ? time(end) : dayAndTime(end)}`;

  function ago(when: When) {
    const minutes = differenceInMinutes(now(), dateOf(when));
    if (minutes < 1) return t('ui.justNow');
    if (minutes < 60) return t('ui.minutesAgo', { minutes });
    return minutes < 24 * 60 ? t('ui.hoursAgo', { count: Math.floor(minutes / 60) }) : day(when);
  }

  const distance = (km: number) =>
    km < 1 ? t('ui.underOneKm') : t('common.km', { km: Math.round(km * 10) / 10 });

  return { date, shortDate, time, day, dayAndTime, timeWindow, ago, distance };
}

export function useFormat() {
  const { t, i18n } = useTranslation();
  return createFormat(languages.find((language) => language === i18n.language) ?? 'en', t, useDevice().now);
}

import { hasArabic, isolateFromArabic, type Language } from '@duckrow/domain/languages';
import { daysBetween, shiftDate, type PlainDate, type TimeOfDay } from '@duckrow/domain/time/dates';
import type { Instant } from '@duckrow/domain/time/instants';
import { wallClockAt } from '@duckrow/domain/time/zones';
import type { TFunction } from 'i18next';

const DATE_STYLES = {
  weekdayAndDay: { weekday: 'long', day: 'numeric', month: 'long' },
  day: { day: 'numeric', month: 'long' },
  shortDay: { day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  long: { weekday: 'long' },
  short: { weekday: 'short' },
  narrow: { weekday: 'narrow' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const A_MONDAY = '2024-01-01';

interface FormatSettings {
  t: TFunction;
  language: Language;
  /** The family's zone, which all times of day are in. */
  zone: string;
  today: PlainDate;
  uses24HourClock: boolean;
}

export interface Formats {
  number: (value: number) => string;
  list: (items: string[]) => string;
  date: (date: PlainDate, style: 'weekdayAndDay' | 'day' | 'shortDay' | 'full' | 'month') => string;
  /** A short name fits a seventh of the screen. */
  weekday: (weekday: number, style?: 'long' | 'short') => string;
  time: (time: TimeOfDay) => string;
  timeAt: (instant: Instant) => string;
  /** "today", "tomorrow", "yesterday", a weekday in the coming week, or else the date. */
  nearDay: (date: PlainDate) => string;
  /** The near day and the time, as in "today 16:42". */
  moment: (instant: Instant) => string;
}

// Making a formatter costs far more than using one, above all on a phone.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();
const numberFormatters = new Map<string, Intl.NumberFormat>();

function formatWallClock(
  locale: string,
  style: keyof typeof DATE_STYLES,
  date: PlainDate,
  time: TimeOfDay = '12:00',
): string {
  const key = `${locale} ${style}`;
  const formatter =
    dateFormatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  dateFormatters.set(key, formatter);
  return formatter.format(new Date(`${date}T${time}:00Z`));
}

function formatNumber(locale: string, value: number): string {
  const formatter = numberFormatters.get(locale) ?? new Intl.NumberFormat(locale);
  numberFormatters.set(locale, formatter);
  return formatter.format(value);
}

export function createFormats({ t, language, zone, today, uses24HourClock }: FormatSettings): Formats {
  const locale = language === 'en' ? 'en-GB' : language;
  // Arabic does not abbreviate its weekdays, except to one letter.
  const shortWeekday = language === 'ar' ? 'narrow' : 'short';

  function time(timeOfDay: TimeOfDay): string {
    return formatWallClock(locale, uses24HourClock ? 'time24' : 'time12', A_MONDAY, timeOfDay);
  }

  function nearDay(date: PlainDate): string {
    const daysAhead = daysBetween(today, date);
    if (daysAhead === 0) return t('time.today');
    if (daysAhead === 1) return t('time.tomorrow');
    if (daysAhead === -1) return t('time.yesterday');
    if (daysAhead > 1 && daysAhead < 7) return formatWallClock(locale, 'long', date);
    return formatWallClock(locale, Math.abs(daysAhead) < 180 ? 'day' : 'full', date);
  }

  return {
    time,
    nearDay,
    number: (value) => formatNumber(locale, value),
    list: (items) => items.join(t('common.listSeparator')),
    date: (date, style) => formatWallClock(locale, style, date),
    weekday: (weekday, style = 'long') =>
      formatWallClock(locale, style === 'short' ? shortWeekday : style, shiftDate(A_MONDAY, weekday - 1)),
    timeAt: (instant) => time(wallClockAt(instant, zone).time),
    moment: (instant) => {
      const shown = wallClockAt(instant, zone);
      return t('time.moment', { day: nearDay(shown.date), time: time(shown.time) });
    },
  };
}

/** Joins the parts of a supporting line, leaving out those that are absent. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  const present = parts.flatMap((part) => part || []);
  return (present.some(hasArabic) ? present.map(isolateFromArabic) : present).join(' · ');
}

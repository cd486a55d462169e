import { isExists } from 'date-fns/isExists';
import { DAY_MS } from '@footing/domain/dates';
import type { CalendarDate } from '@footing/domain/records/types';
import { toKeywords } from './cells';
import type { Cell, DateReadings } from './types';

const MAX_DATE_TEXT_LENGTH = 64;
const MIN_YEAR = 1950;
const MAX_YEAR = 2099;
/** POSIX reads the two-digit years from 69 as 19xx. */
const CENTURY_PIVOT_YEAR = 69;
const UNIX_EPOCH_SERIAL = 25_569;
const MONTH_NAME_LOCALES = [
  'en-US',
  'en-GB',
  'de',
  'fr',
  'es',
  'pt',
  'it',
  'nl',
  'sv',
  'da',
  'nb',
  'pl',
  'hu',
];

const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /i;
const TIME_PATTERN =
  /(T|,? (at )?)\d{1,2}:\d{2}[\d:.]* ?([ap]\.?m\.?)? ?([a-z]{1,4})? ?([+-]\d{1,2}:?(\d{2})?)?$/i;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})(?:(?:\d{2}){2,3}(?:[.:]\d+)?)? ?(?:\[.*\])?$/;
const NUMERIC_PATTERN = /^(\d{1,4})(?:[-/.年년] ?| )(\d{1,2})(?:[-/.'月월] ?| )(\d{1,4})[.日일]?$/;
const MONTH_NAME_PATTERNS = [
  /^(?<day>\d{1,2})(?:st|nd|rd|th|er)? ?(?:de )?(?<month>\p{L}+) ?(?:de )?(?<year>\d{2}|\d{4})$/u,
  /^(?<month>\p{L}+) ?(?<day>\d{1,2})(?:st|nd|rd|th)? (?<year>\d{2}|\d{4})$/u,
  /^(?<year>\d{4}) (?<month>\p{L}+) (?<day>\d{1,2})$/u,
];

let monthNumbersByName: Map<string, number> | undefined;

function buildMonthNumbersByName(): Map<string, number> {
  const monthNumbers = new Map<string, number>();
  for (const locale of MONTH_NAME_LOCALES) {
    for (const month of ['long', 'short'] as const) {
      const formatter = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
      for (let monthIndex = 0; monthIndex < 12; monthIndex++) {
        monthNumbers.set(toKeywords(formatter.format(Date.UTC(2000, monthIndex))), monthIndex + 1);
      }
    }
  }
  return monthNumbers;
}

function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length !== 2) {
    return year;
  }
  return year + (year < CENTURY_PIVOT_YEAR ? 2000 : 1900);
}

function buildDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
  const year = expandYear(yearText);
  const date = `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  const isInRange = year >= MIN_YEAR && year <= MAX_YEAR && date.length === 'YYYY-MM-DD'.length;
  return isInRange && isExists(year, Number(monthText) - 1, Number(dayText)) ? date : null;
}

function parseMonthNameDate(text: string): CalendarDate | null {
  const keywords = toKeywords(text);
  const parts = MONTH_NAME_PATTERNS.map(pattern => pattern.exec(keywords)?.groups).find(Boolean);
  if (!parts) {
    return null;
  }
  monthNumbersByName ??= buildMonthNumbersByName();
  const monthNumber = monthNumbersByName.get(parts.month ?? '');
  return monthNumber ? buildDate(parts.year, String(monthNumber), parts.day) : null;
}

function parseUnambiguousDate(text: string): CalendarDate | null {
  if (SERIAL_PATTERN.test(text)) {
    const time = (Number.parseInt(text, 10) - UNIX_EPOCH_SERIAL) * DAY_MS;
    return buildDate(...new Date(time).toISOString().split(/[-T]/, 3));
  }
  const match = COMPACT_PATTERN.exec(text) ?? NUMERIC_PATTERN.exec(text);
  return match ? buildDate(match[1], match[2], match[3]) : parseMonthNameDate(text);
}

/** Reads the day as written: a time and its offset are ignored. Returns null if no order gives a date. */
export function parseDate(cell: Cell): DateReadings | null {
  if (String(cell).length > MAX_DATE_TEXT_LENGTH) {
    return null;
  }
  const text = String(cell)
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '');
  const [, first, second, third] = NUMERIC_PATTERN.exec(text) ?? [];
  if (first && first.length <= 2) {
    const readings = {
      'month-first': buildDate(third, first, second),
      'day-first': buildDate(third, second, first),
      'year-first': buildDate(first, second, third),
    };
    return Object.values(readings).some(Boolean) ? readings : null;
  }
  const date = parseUnambiguousDate(text);
  return date ? { 'month-first': date, 'day-first': date, 'year-first': date } : null;
}

/** For columns of unknown meaning, where a date serial cannot be told from an amount. */
export function isDateCell(cell: Cell): boolean {
  return !SERIAL_PATTERN.test(String(cell)) && parseDate(cell) !== null;
}

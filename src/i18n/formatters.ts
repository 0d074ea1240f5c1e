import type { TFunction } from 'i18next';

const DATE_STYLES = {
  dayAndMonth: { day: 'numeric', month: 'short' },
  short: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MINUTE_MS = 60_000;

/** Building an Intl formatter takes milliseconds on Hermes, so each is built once. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function formatDate(t: TFunction, date: Date, style: keyof typeof DATE_STYLES): string {
  const locale = t('format.locale');
  const key = `${locale} ${style}`;
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
  dateFormats.set(key, format);
  return format.format(date);
}

/** 24-hour time in the phone's zone. */
export function formatTime(time: number | string): string {
  return new Date(time).toTimeString().slice(0, 5);
}

/** Rounds up to the minute, so that the time shown is never too early. */
export function formatRetryTime(retryAt: number): string {
  return formatTime(Math.ceil(retryAt / MINUTE_MS) * MINUTE_MS);
}

/** `day` is `YYYY-MM-DD`. It is a calendar day, so no time zone may shift it. */
export function formatDay(t: TFunction, day: string): string {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  return year && month && dayOfMonth
    ? formatDate(t, new Date(year, month - 1, dayOfMonth, 12), 'short')
    : day;
}

export function formatDateTime(
  t: TFunction,
  time: number | string,
  style: 'short' | 'long',
): string {
  return `${formatDate(t, new Date(time), style)}, ${formatTime(time)}`;
}

function isToday(time: number | string): boolean {
  return new Date(time).toDateString() === new Date().toDateString();
}

/** `09:12` today, and `9 Jan, 09:12` on another day. */
export function formatShortTime(t: TFunction, time: number | string): string {
  const date = new Date(time);
  if (isToday(time)) {
    return formatTime(time);
  }
  const style = date.getFullYear() === new Date().getFullYear() ? 'dayAndMonth' : 'short';
  return `${formatDate(t, date, style)}, ${formatTime(time)}`;
}

export function formatEventTime(t: TFunction, time: string): string {
  return isToday(time) ? t('format.today', { time: formatTime(time) }) : formatShortTime(t, time);
}

export function formatAge(t: TFunction, time: number, now: number): string {
  const minuteCount = Math.floor((now - time) / MINUTE_MS);
  if (minuteCount >= 60) {
    return formatShortTime(t, time);
  }
  return minuteCount < 1 ? t('format.justNow') : t('format.minutesAgo', { minutes: minuteCount });
}

/** No thousands separator, since `1.250` reads two ways. */
export function formatNumber(t: TFunction, value: number): string {
  return String(Number(value.toFixed(6))).replace('.', t('format.decimalSeparator'));
}

export function joinParts(parts: Array<string | false | undefined>): string {
  return parts.filter(Boolean).join(' · ');
}

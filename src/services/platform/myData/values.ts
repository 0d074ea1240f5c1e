import { FailureError } from '../../../domain/failure';
import { findText, type XmlElement } from '../../xml/XmlElement';

type Parent = XmlElement | undefined;

const DECIMAL = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)$/;
const DATE = /^(\d{4}-\d{2}-\d{2})(?:$|[TZ+-])/;
const TIMESTAMP =
  /^(\d{4}-\d{2}-\d{2})T(\d{2}:\d{2}:\d{2})(?:\.(\d+))?(?:Z|([+-]\d{2}):?(\d{2}))?$/;

export function createInvalidResponseError(detail: string): FailureError {
  return new FailureError({ kind: 'invalidResponse', detail });
}

function createValueError(name: string, text: string, expectedType: string): FailureError {
  return createInvalidResponseError(`<${name}> is "${text}", expected ${expectedType}`);
}

export function readRequiredText(parent: Parent, name: string): string {
  const text = findText(parent, name);
  if (text === undefined) {
    throw createInvalidResponseError(`<${name}> is missing or empty`);
  }
  return text;
}

/** Reads a text for display, with each run of white space collapsed to one space. */
export function readDisplayText(parent: Parent, name: string): string | undefined {
  return findText(parent, name)?.replace(/\s+/g, ' ');
}

export function readRequiredMark(parent: Parent, name: string): string {
  const mark = readRequiredText(parent, name);
  if (!/^\d+$/.test(mark)) {
    throw createValueError(name, mark, 'digits');
  }
  return mark;
}

/** .NET writes an unset number as 0, which is not a MARK. */
export function readOptionalMark(parent: Parent, name: string): string | undefined {
  const mark = findText(parent, name);
  return mark === '0' ? undefined : mark;
}

export function readNumber(parent: Parent, name: string): number | undefined {
  return findText(parent, name) === undefined ? undefined : readRequiredNumber(parent, name);
}

export function readRequiredNumber(parent: Parent, name: string): number {
  const text = readRequiredText(parent, name);
  if (!DECIMAL.test(text) || !Number.isFinite(Number(text))) {
    throw createValueError(name, text, 'a decimal number');
  }
  return Number(text);
}

export function readBoolean(parent: Parent, name: string): boolean | undefined {
  const text = findText(parent, name);
  if (text === undefined) {
    return undefined;
  }
  if (!/^(?:true|false|1|0)$/i.test(text)) {
    throw createValueError(name, text, 'true or false');
  }
  return /^(?:true|1)$/i.test(text);
}

/** Returns the calendar day as written, `YYYY-MM-DD`. A time or a zone after it is ignored. */
export function readRequiredDay(parent: Parent, name: string): string {
  const text = readRequiredText(parent, name);
  const day = DATE.exec(text)?.[1];
  if (day === undefined || !isCalendarDay(day)) {
    throw createValueError(name, text, 'a date as YYYY-MM-DD');
  }
  return day;
}

/** Returns ISO 8601 in UTC, with milliseconds. A time without a zone is read as UTC. */
export function readRequiredTimestamp(parent: Parent, name: string): string {
  const text = readRequiredText(parent, name);
  const [, day = '', time, fraction = '', offsetHours = '+00', offsetMinutes = '00'] =
    TIMESTAMP.exec(text) ?? [];
  const milliseconds = fraction.slice(0, 3).padEnd(3, '0');
  const epochMs = Date.parse(`${day}T${time}.${milliseconds}${offsetHours}:${offsetMinutes}`);
  if (!isCalendarDay(day) || Number.isNaN(epochMs)) {
    throw createValueError(name, text, 'an ISO 8601 date and time');
  }
  return new Date(epochMs).toISOString();
}

/** Date rolls 30 February over into March, so the parsed day is compared with the input. */
function isCalendarDay(day: string): boolean {
  const date = new Date(`${day}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().slice(0, 10) === day;
}

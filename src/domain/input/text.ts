import type { InputError, ParseResult } from './parseResult';

/** Zero-width and direction marks, which messengers and PDF viewers add to copied text. */
const INVISIBLE_MARKS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\ufffe\uffff]/g;

/** Drops invisible and control characters, and turns each run of white space into one space. */
export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_MARKS, '')
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Empty text is valid unless `emptyError` is given. */
export function parseText(
  text: string,
  rules: { maxLength: number; tooLongError: InputError; emptyError?: InputError },
): ParseResult<string> {
  const value = cleanText(text);
  if (value === '' && rules.emptyError) {
    return { error: rules.emptyError };
  }
  return value.length > rules.maxLength ? { error: rules.tooLongError } : { value };
}

/** A username or key becomes an HTTP header, so only printable ASCII is valid. */
export function parseCredential(text: string, emptyError?: InputError): ParseResult<string> {
  const value = text.replace(INVISIBLE_MARKS, '').trim();
  if (value === '' && emptyError) {
    return { error: emptyError };
  }
  return /^[ -~]*$/.test(value) ? { value } : { error: 'credentialCharacters' };
}

export type InputError =
  | 'labelRequired'
  | 'labelTooLong'
  | 'apiUserRequired'
  | 'apiKeyRequired'
  | 'credentialCharacters'
  | 'duplicateAccount'
  | 'vatLength'
  | 'vatZero'
  | 'plateRequired'
  | 'plateLength'
  | 'plateCharacters'
  | 'vehicleRequired'
  | 'vehicleTooLong'
  | 'quantityInvalid'
  | 'quantityAmbiguous'
  | 'quantityTooLarge'
  | 'countInvalid'
  | 'packageTitleRequired'
  | 'packageTitleTooLong'
  | 'packagesRequired'
  | 'linesNotShort'
  | 'reasonRequired'
  | 'reasonTooLong';

export type ParseResult<Value> = { value: Value } | { error: InputError };

/** The clean form of `text`, or `text` itself when it is invalid. Fields apply it on blur. */
export function normalizeInput(text: string, parse: (text: string) => ParseResult<string>): string {
  const result = parse(text);
  return 'value' in result ? result.value : text;
}

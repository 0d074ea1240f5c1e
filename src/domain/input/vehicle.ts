import { replaceGreekLookalikes, toPlainUpperCase } from '../greekLetters';
import type { TransportType } from '../movement';
import { foldText } from '../search';
import type { ParseResult } from './parseResult';
import { cleanText, parseText } from './text';

/** AADE requires a vehicle number even for transport without a vehicle. The word means "none". */
export const NO_VEHICLE_NUMBER = 'ΑΝΕΥ';

/** Issuers and drivers write that word in a plate field too, where it would be sent as `ANEY`. */
export function isNoVehicleNumber(text: string): boolean {
  return foldText(text) === foldText(NO_VEHICLE_NUMBER);
}

/** Ships, trains and aeroplanes have a name or a number in free text. */
export function hasPlate(transportType: TransportType | undefined): boolean {
  return !['ship', 'train', 'aeroplane', 'noVehicle'].includes(transportType ?? '');
}

export function parsePlate(text: string): ParseResult<string> {
  const plate = toPlainUpperCase(cleanText(text)).replace(/[ .·\-\u2010-\u2015]/g, '');
  if (plate === '' || isNoVehicleNumber(plate)) {
    return { error: 'plateRequired' };
  }
  if (!/^[0-9A-ZΑ-Ω]+$/.test(plate)) {
    return { error: 'plateCharacters' };
  }
  if (plate.length < 2 || plate.length > 10) {
    return { error: 'plateLength' };
  }
  // A plate with a letter such as Δ, as on farm and state vehicles, stays Greek as a whole.
  const latinPlate = replaceGreekLookalikes(plate);
  return { value: /[Α-Ω]/.test(latinPlate) ? plate : latinPlate };
}

export function parseTrailerPlate(text: string): ParseResult<string> {
  return cleanText(text) === '' || isNoVehicleNumber(text) ? { value: '' } : parsePlate(text);
}

export function parseVehicleNumber(
  text: string,
  transportType: TransportType,
): ParseResult<string> {
  if (transportType === 'noVehicle') {
    return { value: NO_VEHICLE_NUMBER };
  }
  return hasPlate(transportType)
    ? parsePlate(text)
    : parseText(text, {
        maxLength: 50,
        emptyError: 'vehicleRequired',
        tooLongError: 'vehicleTooLong',
      });
}

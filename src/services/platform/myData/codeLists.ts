import type { Outcome, PackageKind, TransportType } from '../../../domain/movement';

export const TRANSPORT_TYPE_CODES: Record<TransportType, string> = {
  publicTruck: '1',
  privateTruck: '2',
  ship: '3',
  train: '4',
  aeroplane: '5',
  other: '6',
  noVehicle: '7',
};

export const PACKAGE_KIND_CODES: Record<PackageKind, string> = {
  pallet: '1',
  box: '2',
  crate: '3',
  barrel: '4',
  sack: '5',
  other: '6',
};

export const OUTCOME_CODES: Record<Outcome, string> = {
  full: 'FULL',
  partial: 'PARTIAL',
  failed: 'NONE',
};

/** Returns the value that AADE writes as `code`, or undefined for a code that is not listed. */
export function findValueByCode<Value extends string>(
  codes: Record<Value, string>,
  code: string | undefined,
): Value | undefined {
  return (Object.keys(codes) as Value[]).find(value => codes[value] === code);
}

/** AADE spells one name as `IN_TRANSIT_RETURN`, `InTransitReturn` and `InTransit (Return)`. */
export function normalizeEnumName(name: string): string {
  return name.replace(/[\s_()-]/g, '').toUpperCase();
}

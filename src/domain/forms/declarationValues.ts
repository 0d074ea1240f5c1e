import type { Account, Role } from '../account';
import type { Declaration } from '../declaration';
import { findDeclaredCount, findLatestTransport, getDeclaredPackages } from '../history';
import { formatQuantityInput } from '../input/quantity';
import { isNoVehicleNumber } from '../input/vehicle';
import type { Action, Outcome, Package, PackageKind, TransportType, Vehicle } from '../movement';
import type { Line } from '../note';
import { foldText } from '../search';
import type { StoredNote } from '../storedNote';

export interface PackageInput {
  kind: PackageKind;
  count: string;
  title: string;
  /** Absent for a row that the user added. */
  declaredCount?: number;
}

/** The fields of every declaration form, as typed. Each action uses some of them. */
export interface DeclarationValues {
  vehiclePlate: string;
  transportType: TransportType;
  trailerPlate: string;
  carrierVat: string;
  packages: PackageInput[];
  outcome: Outcome;
  isRecipientAbsent: boolean;
  /** One for each line that `getMeasuredLines` returns. */
  lineQuantities: string[];
  reason: string;
}

export type MeasuredLine = Line & { quantity: number };

/** The lines that a partial delivery asks for. Only AADE's content counts, never a provider's. */
export function getMeasuredLines(note: StoredNote | undefined): MeasuredLine[] {
  return (note?.content?.lines ?? []).filter(
    (line): line is MeasuredLine => line.quantity !== undefined && line.quantity > 0,
  );
}

interface DefaultsSource {
  action: Action;
  role: Role;
  account: Account;
  /** Absent in a batch. */
  note?: StoredNote;
  recentVehicles: Vehicle[];
  decimalSeparator: string;
}

function findDefaultVehicle(source: DefaultsSource): Partial<Vehicle> | undefined {
  const { action, account, note, recentVehicles } = source;
  const [lastVehicle] = recentVehicles;
  const current = findLatestTransport(note?.state?.movements ?? []);
  const notePlate = note?.content?.vehiclePlate;
  if (action === 'start' && notePlate && !isNoVehicleNumber(notePlate)) {
    const isNoteVehicle = ({ vehiclePlate }: Vehicle): boolean =>
      foldText(vehiclePlate) === foldText(notePlate);
    return recentVehicles.find(isNoteVehicle) ?? { vehiclePlate: notePlate };
  }
  if (action === 'returnStart' && current?.actorVat === account.vat && current.vehiclePlate) {
    return current;
  }
  // A transfer is to another vehicle, so the one that holds the goods is no default.
  if (action === 'transfer' && lastVehicle?.vehiclePlate === current?.vehiclePlate) {
    return undefined;
  }
  return lastVehicle;
}

function toPackageInput(item: Package, declaredPackages: Package[]): PackageInput {
  return {
    kind: item.kind,
    title: item.title ?? '',
    count: String(item.count),
    declaredCount: findDeclaredCount(declaredPackages, item),
  };
}

export function getDefaultValues(source: DefaultsSource): DeclarationValues {
  const { account, note, role, decimalSeparator } = source;
  const vehicle = findDefaultVehicle(source);
  const declaredPackages = note ? getDeclaredPackages(note) : [];
  const isHaulier =
    role === 'carrier' && (!note?.content || note.content.carrierVat === account.vat);
  return {
    vehiclePlate: vehicle?.vehiclePlate ?? '',
    transportType: vehicle?.transportType ?? (isHaulier ? 'publicTruck' : 'privateTruck'),
    trailerPlate: vehicle?.trailerPlate ?? '',
    carrierVat: account.vat,
    packages: declaredPackages.map(item => toPackageInput(item, declaredPackages)),
    outcome: 'full',
    isRecipientAbsent: false,
    lineQuantities: getMeasuredLines(note).map(line =>
      formatQuantityInput(line.quantity, decimalSeparator),
    ),
    reason: '',
  };
}

/** `defaults` with the input of an earlier attempt, which an app kill would otherwise lose. */
export function restoreValues(
  defaults: DeclarationValues,
  { request, localDetails }: Declaration,
  note: StoredNote,
  decimalSeparator: string,
): DeclarationValues {
  const values = { ...defaults, reason: localDetails?.reason ?? '' };
  // Only a partial delivery sends its packages, so the others keep the defaults.
  if ('vehiclePlate' in request || ('outcome' in request && request.outcome === 'partial')) {
    values.packages = request.packages.map(item => toPackageInput(item, getDeclaredPackages(note)));
  }
  if (localDetails?.lines) {
    values.lineQuantities = localDetails.lines.map(line =>
      formatQuantityInput(line.deliveredQty, decimalSeparator),
    );
  }
  if ('vehiclePlate' in request) {
    const { vehiclePlate, transportType, trailerPlate = '', carrierVat } = request;
    return { ...values, vehiclePlate, transportType, trailerPlate, carrierVat };
  }
  if (request.action === 'delivery') {
    return { ...values, outcome: request.outcome, isRecipientAbsent: request.isRecipientAbsent };
  }
  return request.action === 'reject' ? { ...values, reason: request.reason } : values;
}

import type { AccountDefaults, Role } from '../../domain/account';
import type { DeclarationRequest } from '../../domain/declarationRequest';
import { records } from './records';
import type { RecordStore } from './RecordStore';

const MAX_RECENT_VEHICLE_COUNT = 4;

/** Defaults are a convenience, so a storage failure here must not fail the caller's operation. */
export function updateDefaults(
  store: RecordStore,
  accountId: string,
  getChanges: (defaults: AccountDefaults) => Partial<AccountDefaults>,
): Promise<void> {
  return store
    .update(records.getDefaultsRecord(accountId), defaults => ({
      ...defaults,
      ...getChanges(defaults),
    }))
    .catch(() => undefined);
}

/** Makes the role and vehicle of a sent declaration the defaults of the next one. */
export function saveDeclarationDefaults(
  store: RecordStore,
  accountId: string,
  role: Role,
  request: DeclarationRequest,
): Promise<void> {
  return updateDefaults(store, accountId, ({ recentVehicles }) => {
    if (!('vehiclePlate' in request)) {
      return { lastRole: role };
    }
    const { vehiclePlate, transportType, trailerPlate } = request;
    const vehicles = [
      { vehiclePlate, transportType, trailerPlate },
      ...recentVehicles.filter(vehicle => vehicle.vehiclePlate !== vehiclePlate),
    ];
    return { lastRole: role, recentVehicles: vehicles.slice(0, MAX_RECENT_VEHICLE_COUNT) };
  });
}

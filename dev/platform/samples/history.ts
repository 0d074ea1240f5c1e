import { getGreekDay } from '../simulator/greekDay';
import { TRANSPORT_TYPE } from '../simulator/model';

export const MINUTES_PER_DAY = 24 * 60;

export const ISSUER_VAN = { vehicleNumber: 'HKP4821', transportType: TRANSPORT_TYPE.privateTruck };
export const HAULIER_TRUCK = {
  vehicleNumber: 'XNE7710',
  transportType: TRANSPORT_TYPE.publicTruck,
};
export const FERRY = { vehicleNumber: 'Notos Star', transportType: TRANSPORT_TYPE.ship };

/** Returns the epoch milliseconds of `minuteCount` minutes ago. */
export function getPastTime(minuteCount: number): number {
  return Date.now() - minuteCount * 60_000;
}

/** Returns the Greek calendar day of `minuteCount` minutes ago. */
export function getPastDay(minuteCount: number): string {
  return getGreekDay(getPastTime(minuteCount));
}

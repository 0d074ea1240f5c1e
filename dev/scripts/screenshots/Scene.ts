import type { PhoneOptions } from '../../preview/phoneOptions';
import type { PhoneDriver } from '../PhoneDriver';

/** Saves the current screen in light, in dark and with large text, `settleMs` of page time later. */
export type Capture = (name: string, settleMs?: number) => Promise<void>;

/** A path through the app, from a newly opened phone page. */
export interface Scene {
  name: string;
  phoneOptions?: Partial<PhoneOptions>;
  play(phone: PhoneDriver, capture: Capture): Promise<void>;
}

import type { Outcome, Package, TransportAction, Vehicle } from './movement';

export interface TransportRequest extends Vehicle {
  action: TransportAction;
  carrierVat: string;
  packages: Package[];
}

export interface DeliveryRequest {
  action: 'delivery';
  outcome: Outcome;
  isRecipientAbsent: boolean;
  packages: Package[];
}

/** Exactly what is sent to AADE for one declaration. Values are already validated. */
export type DeclarationRequest =
  | TransportRequest
  | DeliveryRequest
  | { action: 'receiptConfirm' }
  | { action: 'reject'; reason: string }
  | { action: 'return' };

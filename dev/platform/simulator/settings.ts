/** Switches for behaviour that varies at AADE or is not known. A change applies to the next request. */
export interface SimulatorSettings {
  /** Round-trip time. At 0 the simulator sets no timer. */
  latencyMs: number;
  /** Whether AADE accepts a provider's link as `qrUrl`. */
  acceptsProviderLinks: boolean;
  documentPageSize: number;
  /** Whether documents carry `invoiceDeliveryStatus` and `deliveryLifecycle`. */
  documentsIncludeStatus: boolean;
  /** Whether documents carry `qrCodeUrl`. */
  documentsIncludeQrUrl: boolean;
  /** The request log keeps this many of the latest requests. 0 turns it off. */
  requestLogLimit: number;
}

export const DEFAULT_SETTINGS: SimulatorSettings = {
  latencyMs: 0,
  acceptsProviderLinks: true,
  documentPageSize: 100,
  documentsIncludeStatus: false,
  documentsIncludeQrUrl: true,
  requestLogLimit: 1000,
};

/** AADE's English texts by error code. `{name}` is a placeholder. */
const MESSAGES = {
  100: 'XML Syntax Validation Error',
  101: 'XML Validation Error: {detail}',
  104: 'Requested invoice was not found',
  105: 'User with VAT number {vat} is not authorized to execute this method for VAT number {entityVat}',
  800: 'Cannot call RegisterTransfer because of its current delivery status: {status}',
  801: 'Invoice cannot be canceled due to its current delivery status: {status}',
  803: 'The user cannot reject the invoice. Only the recipient has this right',
  804: 'Invoice cannot be rejected due to its type.',
  805: 'Cannot call {method} for Invoice with MARK: {mark} because of its invoiceType: {invoiceType} (with isDeliveryNote = false), It is not deliveryNote',
  806: 'Not Found QR!',
  807: 'Invalid QR!',
  809: 'Cannot confirm delivery outcome for Invoice with MARK: {mark}. The invoice has been cancelled.',
  810: 'Cannot confirm delivery outcome for Invoice with MARK: {mark}. The delivery note has been rejected.',
  811: 'Cannot confirm delivery outcome for Invoice with MARK: {mark}. The delivery has already been completed.',
  812: 'Cannot confirm delivery outcome for Invoice with MARK: {mark}. The delivery has already been failed.',
  813: 'Cannot confirm delivery outcome for Invoice with MARK: {mark}. It has not been dispatched yet. Current status: Registered',
  814: 'deliveredPackaging is required when outcome is PARTIAL!',
  815: 'Invalid packagingType: {value}. Must be between 1 and 6.',
  816: 'Invalid quantity: {value}. Must be greater than 0.',
  818: 'Recipient cannot set outcome to NONE in B2B scenario!!',
  819: 'Cannot confirm delivery outcome. The carrier has already declared the delivery. Only the recipient can confirm.',
  820: 'Group QR not found or has expired',
  821: 'Cannot call RegisterTransfer for Invoice with MARK: {mark}. The invoice has been cancelled.',
  822: 'Cannot call RejectDeliveryNote for Invoice with MARK: {mark} due to its current movement status: {status}. Only Registered or InTransit or DeliveredByCarrier can be rejected.',
  823: 'Both QrUrl and invoiceMark are not allowed',
  824: 'Either QrUrl or invoiceMark is required',
  825: 'Cannot confirm delivery return for Invoice with MARK: {mark}. The invoice has been cancelled',
  826: 'Cannot confirm delivery return for Invoice with MARK: {mark}. The delivery has already been completed.',
  827: 'Cannot confirm delivery return for Invoice with MARK: {mark}. It has not been dispatched yet. Current status: Registered',
  828: 'Cannot call ConfirmDeliveryReturn for Invoice with MARK: {mark} because of its current delivery status: {status}',
  829: 'User with VAT number: {vat} cannot call ConfirmDeliveryReturn for Invoice with MARK: {mark}. Only the issuer can call it.',
  830: 'Only the carrier can set outcome to PARTIAL!',
  831: 'Cannot confirm delivery outcome. The carrier has already declared the partial delivery.',
  832: 'Only the carrier can confirm delivery outcome for Invoice with MARK: {mark} because invoice has been issued with NonObligatedRecipient == true',
  833: 'User with VAT number: {vat} is not authorized to confirm delivery outcome for Invoice with MARK: {mark}. Only the recipient or carrier can confirm delivery outcome.',
  834: 'Cannot call ConfirmDeliveryOutcome because of its current delivery status: {status}',
} as const;

export type BusinessErrorCode = keyof typeof MESSAGES;

/** A refusal by AADE's rules. Over HTTP it becomes a `ResponseDoc` with status 200. */
export class BusinessError extends Error {
  constructor(
    readonly code: BusinessErrorCode,
    values: Record<string, string | number> = {},
  ) {
    super(MESSAGES[code].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name])));
    this.name = 'BusinessError';
  }
}

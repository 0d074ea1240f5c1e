export const failures = {
  failure: {
    offline: {
      verify: 'No connection — cannot verify',
      read: 'No connection',
      send: 'Connect to send',
    },
    timeout: 'Platform not responding — try again',
    credentialsRefused: 'Credentials refused',
    credentialsHint: 'Check the API username and key. They are not your TAXISnet codes.',
    keyRefused: 'AADE refused this account’s key',
    keyUnreadable: 'The saved key cannot be read. Enter it again.',
    notParty: 'This account is not a party to this note — switch account?',
    rateLimited: 'Too many requests to AADE. Try again at {{time}}.',
    unavailable: 'AADE is unavailable. Try again in a moment.',
    invalidResponse: 'AADE’s answer could not be read. Try again in a moment.',
    responseTooLarge: 'The answer is larger than 20 MB, which Eftase does not open.',
    platformError: 'AADE reported an error. Try again in a moment.',
    vatMismatch: 'These credentials belong to another VAT number',
    ownVat: 'AADE knows them under VAT {{vat}}.',
    providerUnavailable:
      'The provider’s site did not return this note. Try again, or scan AADE’s code if the note has one.',
    storageFailed: 'The phone’s storage failed. Free some space and try again.',
    quote: 'AADE: {{message}}',
    quoteWithCode: 'AADE {{code}}: {{message}}',
  },
  aadeError: {
    badRequest:
      'AADE could not read the request. Update Eftase, and report the code if it happens again.',
    inactiveVat: 'AADE lists this VAT number as inactive. Check the number.',
    documentNotFound: 'AADE has no such document. Check the MARK and the issuer’s VAT number.',
    notAuthorizedForVat:
      'This API user may not act for that VAT number. Check the account’s VAT number.',
    wrongStatus: 'The note’s status no longer allows this. Go back to see where it stands.',
    recipientOnly: 'Only the recipient can do this. Switch to the recipient’s account.',
    cannotBeRejected: 'This type of document cannot be rejected. Contact the issuer.',
    notDeliveryNote: 'This document is not a delivery note. Ask the issuer for the delivery note.',
    unknownQr:
      'AADE does not know this code. A new note can take a few minutes; otherwise ask the issuer.',
    cancelled: 'The issuer cancelled this note. Ask for a new one.',
    rejected: 'The recipient rejected this note. The goods go back to the issuer.',
    completed: 'This note is already completed. There is nothing more to declare.',
    failed: 'A failed delivery is already declared. The goods go back to the issuer.',
    notStarted: 'Transport has not started. The carrier must start it first.',
    packagesMissing: 'Add the packages that were delivered.',
    packageType: 'AADE does not accept this kind of package. Choose another.',
    packageCount: 'Each package count must be above 0. Correct the counts.',
    carrierOnly: 'Only the carrier can declare this. Ask the driver to do it.',
    alreadyDelivered: 'The delivery is already declared. The recipient confirms next.',
    groupExpired:
      'This group code is unknown or has expired. Ask for a new one, or scan the notes one by one.',
    issuerOnly: 'Only the issuer can confirm a return. Switch to the issuer’s account.',
    alreadyPartial: 'A partial delivery is already declared. The rest goes back to the issuer.',
    notCarrierOrRecipient:
      'This company is neither the carrier nor the recipient. Switch account, or declare a transfer first.',
    other: 'AADE refused the request. Check the details and its message below.',
  },
};

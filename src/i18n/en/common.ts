export const common = {
  format: {
    locale: 'en-GB',
    decimalSeparator: '.',
    today: 'Today {{time}}',
    justNow: 'just now',
    minutesAgo: '{{minutes}} min ago',
    quoted: '“{{text}}”',
  },
  common: {
    appName: 'Eftase',
    tagline: 'Delivery notes',
    independence:
      'Eftase is independent of the tax authority. It uses the public myDATA interface with your own credentials.',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    tryAgain: 'Try again',
    refresh: 'Refresh',
    loading: 'Loading',
    optional: 'Optional',
    mark: 'MARK',
    vat: 'VAT',
    vatValue: 'VAT {{vat}}',
    decrease: 'Decrease {{name}}',
    increase: 'Increase {{name}}',
    copied: '{{name}} copied',
    copyHint: 'Long press to copy the {{name}}',
    declaringAs: 'Declaring as',
    showMore: 'Show more ({{remaining}})',
    discard: {
      title: 'Discard your changes?',
      message: 'What you entered on this screen will be lost.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
  },
  tabs: {
    Scan: 'Scan',
    Accounts: 'Accounts',
  },
  startup: {
    storageFailed: {
      title: 'Eftase could not read its data',
      message: 'Nothing was deleted. Free some space on the phone, then try again.',
    },
    newerFormat: {
      title: 'Update Eftase',
      message:
        'A newer version saved the data on this phone. Install the latest version to open it.',
    },
    crashed: {
      title: 'Something went wrong',
      message:
        'Your accounts and notes are safe. If you were declaring, check the note’s history after the restart.',
    },
    restart: 'Restart',
    writeFailed: 'The phone could not save the latest change. Free some space.',
  },
  input: {
    labelRequired: 'Enter a name for this account.',
    labelTooLong: 'Use at most 40 characters.',
    apiUserRequired: 'Enter the API username.',
    apiKeyRequired: 'Enter the API key.',
    credentialCharacters:
      'Use only Latin letters, digits and symbols. Is the keyboard set to Greek?',
    duplicateAccount: 'This username is already on this phone.',
    vatLength: 'A VAT number has exactly 9 digits.',
    vatZero: '000000000 is not a company’s VAT number.',
    vatCheckDigit: 'The last digit does not match the rest. Check for a typing error.',
    plateRequired: 'Enter the vehicle plate.',
    plateLength: 'A plate has 2 to 10 characters.',
    plateCharacters: 'Use only letters and digits.',
    vehicleRequired: 'Enter the vehicle’s name or number.',
    vehicleTooLong: 'Use at most 50 characters.',
    quantityInvalid: 'Enter a number from 0 up, such as 3 or 2.5.',
    quantityAmbiguous:
      'This could mean thousands or decimals. Type thousands without a separator (1250), or add a zero to decimals (1.2500).',
    quantityTooLarge: 'This is more than the note lists.',
    countInvalid: 'Enter a whole number up to 999999.',
    packageTitleRequired: 'Say what kind of package this is.',
    packageTitleTooLong: 'Use at most 150 characters.',
    packagesRequired: 'AADE needs at least one delivered package for a partial delivery.',
    linesNotShort:
      'Packages are short, but every line is complete. Lower the lines that were not delivered.',
    reasonRequired: 'Choose or type a reason.',
    reasonTooLong: 'The reason is too long. Shorten it.',
  },
};

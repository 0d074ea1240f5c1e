export const scan = {
  firstRun: {
    title: 'Add a company account to start',
    message: 'You need your company’s myDATA API username and key. They stay on this phone.',
    scan: {
      title: 'Scan a note',
      caption: 'See where it stands at once',
    },
    declare: {
      title: 'Declare in two taps',
      caption: 'Start, deliver, receive or reject',
    },
    follow: {
      title: 'Follow every movement',
      caption: 'As AADE records it',
    },
  },
  scan: {
    activeAccount: 'Active account: {{label}}',
    chooseAccount: 'Scan as',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    feedback: {
      idle: 'Point at the QR code on the note',
      checking: 'Checking the link with AADE',
      note: 'Delivery note read',
      group: 'Group code read',
      added: 'Added to the load',
      repeat: 'Already in the load',
    },
    invalid: {
      notALink: 'Not a delivery note link',
      tooLong: 'The text is longer than 4 KB. Use only the link.',
      otherEnvironment:
        'This link is from AADE’s other environment (test or production), so it cannot be opened here.',
      severalLinks: 'The text holds several links. Keep only one.',
    },
    problem: {
      denied: {
        title: 'Camera access is off',
        message: 'Eftase needs the camera to read the QR code on a note. No picture is saved.',
      },
      noDevice: {
        title: 'No camera found',
        message: 'Paste a note’s link or MARK instead.',
      },
      cameraFailed: {
        title: 'The camera did not start',
        message: 'Close other apps that use it, then try again.',
      },
    },
    openSettings: 'Open settings',
    several: {
      start: 'Scan several',
      resume: 'Scan several ({{total}})',
      count_zero: 'No notes yet',
      count_one: '{{count}} note scanned',
      count_other: '{{count}} notes scanned',
      hint: 'Scan each note of the load, up to 50.',
      full: 'A load holds at most 50 notes. Continue with these first.',
      continue: 'Continue',
      clear: 'Clear',
      clearTitle: 'Clear the scanned notes?',
      clearMessage: 'You will have to scan them again. Nothing has been declared.',
    },
    recent: {
      title: 'Recent notes',
      seeAll: 'See all',
      empty: 'Notes that you scan appear here.',
    },
    batch: {
      running: 'A batch is being declared',
      waiting: 'Your last batch is still open',
      open: 'See the results',
    },
  },
  paste: {
    title: 'Paste link',
    heading: 'Open without scanning',
    field: 'Link or MARK',
    hint: 'A link from AADE or a provider, a message that holds one, or the 15-digit MARK.',
    fromClipboard: 'Paste from clipboard',
    clipboardEmpty: 'The clipboard holds no text.',
    required: 'Paste a link or type a MARK.',
    issuerVat: 'Issuer’s VAT',
    issuerVatHint: 'AADE needs it to find a note that another company issued.',
    open: 'Open note',
  },
};

export const accounts = {
  accounts: {
    companyCount_zero: 'No companies',
    companyCount_one: '{{count}} company',
    companyCount_other: '{{count}} companies',
    add: 'Add account',
    edit: 'Edit account',
    editNamed: 'Edit {{label}}',
    delete: 'Delete',
    deleteNamed: 'Delete {{label}}',
    keyStorage: 'Keys are encrypted and stored only on this phone.',
    empty: {
      title: 'No accounts yet',
      message: 'Add each company that you scan and declare for.',
    },
    remove: {
      title: 'Delete {{label}}?',
      message:
        'Its key, notes and the details kept on this phone are deleted. Nothing changes at AADE.',
      confirm: 'Delete account',
      done: 'Account deleted',
      failed: 'The account could not be deleted completely. Try again.',
    },
  },
  accountForm: {
    caption: 'Company credentials',
    company: 'Company',
    label: 'Label',
    vat: 'Company VAT',
    api: 'myDATA API',
    apiUser: 'API username',
    apiKey: 'API key',
    keepKey: 'Leave empty to keep the saved key.',
    showKey: 'Show key',
    hideKey: 'Hide key',
    testAndSave: 'Test and save',
    save: 'Save',
    saved: 'Account saved',
    vatChange: {
      title: 'Change the VAT number?',
      message: 'This account’s notes and the details kept with them are removed from this phone.',
      confirm: 'Change and clear notes',
    },
    help: {
      title: 'Where do I find these?',
      notTaxisnet:
        'These are not your TAXISnet username and password. Never type those into Eftase.',
      signIn: {
        title: 'Sign in to myDATA',
        caption: 'On AADE’s website, as the company.',
      },
      register: {
        title: 'Register an API user',
        caption: 'Open the myDATA REST API registration and add a user for this phone.',
      },
      copy: {
        title: 'Copy the username and key',
        caption: 'The key is the long code listed beside the username.',
      },
      ownUser:
        'Use the company’s own API user. An accountant’s key would declare in the accountant’s name.',
    },
  },
};

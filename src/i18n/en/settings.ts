export const settings = {
  settings: {
    title: 'Settings',
    language: {
      title: 'Language',
      system: 'Same as the phone',
      el: 'Ελληνικά',
      en: 'English',
    },
    appearance: {
      title: 'Appearance',
      system: 'Same as the phone',
      light: 'Light',
      dark: 'Dark',
    },
  },
  about: {
    title: 'About Eftase',
    caption: 'Independence and your data',
    version: 'Version {{version}}',
    stored: {
      title: 'What is stored',
      keys: 'API keys, encrypted in the phone’s secure store. They are never shown again and never move to another device.',
      notes:
        'Accounts, the last 1,000 notes of each, your declarations and recent vehicles. Deleting an account removes all of its data.',
    },
    sent: {
      title: 'Where it is sent',
      aade: 'Your key, scanned links and declarations go straight to AADE. Eftase has no server, no analytics and no advertising.',
      provider:
        'When you open a listed provider’s link, Eftase may read that link from the provider, without your credentials.',
    },
  },
  licences: {
    title: 'Licences',
    caption: 'Open-source software in Eftase',
  },
};

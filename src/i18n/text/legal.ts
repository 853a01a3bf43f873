const disclaimer = {
  heading: 'Not medical advice',
  body: 'Dosemark is a personal logbook and reminder. It never suggests what to take, how much or where. Listing a compound does not mean it is endorsed.',
};

const documents = {
  disclaimer: {
    title: 'Disclaimer',
    sections: [
      disclaimer,
      {
        heading: 'The figures are yours',
        body: 'Every dose, schedule and use-by date is one that you entered. Vial counts and forecasts are arithmetic on those entries, and say nothing about whether a product is safe to use.',
      },
      {
        heading: 'Questions about your health',
        body: 'Ask a doctor or pharmacist. In an emergency, call your local emergency number.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Your logbook stays on this phone',
        body: 'Dosemark has no account, no server, no analytics and no ads. Your peptides, doses, vials and notes are never sent anywhere.',
      },
      {
        heading: 'It does not move to a new phone',
        body: 'Your logbook is left out of iCloud and Android backups and transfers. If you replace this phone or remove the app, the log is gone.',
      },
      {
        heading: 'Purchases',
        body: 'The app only contacts the App Store or Google Play, to show prices and to confirm Pro. The store learns nothing about your logbook.',
      },
      {
        heading: 'Reminders and widgets',
        body: 'Reminders are scheduled on this phone, and name no peptide or amount unless you turn that on. A widget that you add shows peptide names on your Home Screen.',
      },
      {
        heading: 'Deleting your data',
        body: 'Delete all data, in Settings, erases your logbook, its reminders and its widget content.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'Using Dosemark',
        body: 'Dosemark is licensed to you for keeping your own records, under the standard terms of the store that you got it from. It is not a medical device and gives no medical advice.',
      },
      {
        heading: 'Reminders can fail',
        body: 'Your phone decides when a notification is shown. A flat battery, a focus mode or power saving can delay or hide one, so don’t rely on reminders alone.',
      },
      {
        heading: 'Dosemark Pro',
        body: 'A subscription renews at the price shown until you cancel it in your store settings, at least 24 hours before the period ends. A lifetime purchase is paid once. The store handles payments and refunds.',
      },
      {
        heading: 'If Pro ends',
        body: 'All your entries stay readable. Your oldest active peptide keeps running, the others pause, and vial tracking locks until Pro is back.',
      },
    ],
  },
};

export type LegalDocumentId = keyof typeof documents;

export const legalText = { disclaimer, documents };

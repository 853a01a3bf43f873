export const settingsText = {
  title: 'Settings',
  pro: {
    active: 'Dosemark Pro is on',
    activeHint: 'Unlimited peptides and vial tracking',
    free: 'Free plan',
    freeHint: 'One peptide. Pro adds more, and vials',
    manage: 'Manage subscription',
    restored: 'Pro is restored',
  },
  defaults: 'Defaults for new peptides',
  defaultUnit: 'Unit',
  spacing: (minutes: number): string => `${minutes} min`,
  spacingLabel: 'Minutes',
  reminders: {
    title: 'Reminders',
    on: 'Reminders are on',
    coveredUntil: (dayAndTime: string): string =>
      `Set up to ${dayAndTime}. Opening Dosemark extends them`,
    nothingScheduled: 'No doses are scheduled',
    sendTest: 'Send a test reminder',
    testSent: 'A test reminder arrives in a few seconds',
  },
  about: 'About',
  version: (version: string): string => `Dosemark ${version}`,
  deleteAll: {
    action: 'Delete all data',
    first: {
      title: 'Delete all data?',
      message:
        'Every peptide, entry, vial and achievement is removed from this phone. A Pro purchase is kept.',
      confirm: 'Continue',
    },
    final: {
      title: 'This can’t be undone',
      message: 'There is no backup and no other copy of your logbook.',
      confirm: 'Delete everything',
    },
    cancel: 'Keep my data',
  },
};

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
    off: 'Reminders are off',
    offHint: 'You can still log doses',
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
    title: 'Delete all data?',
    message:
      'Every peptide, entry, vial and achievement is removed from this phone. A Pro purchase is kept.',
    continue: 'Continue',
    finalTitle: 'This can’t be undone',
    finalMessage: 'There is no backup and no other copy of your logbook.',
    confirm: 'Delete everything',
    cancel: 'Keep my data',
  },
};

export const reminderText = {
  dose: {
    title: (name: string | null): string => (name ? `${name} is due` : 'A dose is due'),
    followUpTitle: (name: string | null): string =>
      name ? `${name} isn’t logged yet` : 'A dose isn’t logged yet',
    body: (time: string, dose: string | null): string =>
      dose ? `${dose}, scheduled for ${time}.` : `Scheduled for ${time}.`,
  },
  vial: {
    title: (name: string | null): string => (name ? `Your ${name} vial` : 'Your vial'),
    useBySoon: (date: string): string => `Its use-by date is in 3 days, on ${date}.`,
    useByToday: (): string => 'Today is its use-by date.',
    supplyEnding: (date: string): string => `Your supply doesn’t cover the dose on ${date}.`,
  },
  openApp: { title: 'A dose is due', body: 'Open Dosemark to log it and keep reminders coming.' },
  test: { title: 'Reminders are working', body: 'This is how Dosemark will remind you.' },
  banners: {
    denied: 'Reminders are off. You can still log doses.',
    inexact: 'Reminders may arrive up to an hour late.',
    failed: 'Some reminders couldn’t be set.',
    openSettings: 'Open Settings',
    turnOn: 'Turn on',
    allowExact: 'Allow alarms',
  },
  showNames: 'Show names in reminders',
  showNamesHint: 'They can be read on your lock screen',
  followUps: 'Follow-up reminders',
  followUpSpacing: 'Time between follow-ups',
};

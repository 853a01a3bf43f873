export const notifierText = {
  channelName: 'Reminders',
  channelDescription: 'Doses that are due, follow-ups and vial notices',
  log: 'Log',
  skip: 'Skip',
};

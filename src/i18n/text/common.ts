export const commonText = {
  appName: 'Dosemark',
  am: 'AM',
  pm: 'PM',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  noValue: '—',
  daysAgo: (dayCount: number): string => `${dayCount} days ago`,
  duration: (days: number, hours: number, minutes: number): string => {
    if (days > 0) return `${days}d ${hours}h`;
    return hours > 0 ? `${hours}h ${minutes}m` : `${minutes}m`;
  },
  weekdays: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  days: 'days',
  hours: 'hours',
  minutes: 'minutes',
  tabs: { index: 'Today', peptides: 'Peptides', history: 'History', progress: 'Progress' },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};

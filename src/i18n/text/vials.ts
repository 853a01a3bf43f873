import { pluralize } from './grammar';

const countDoses = (count: number): string => pluralize(count, 'dose');

export const vialText = {
  title: (name: string): string => `${name} vial`,
  currentVial: 'Current vial',
  dosesLeft: (count: number): string => `${countDoses(count)} left`,
  dosesLeftOf: (count: number, total: number): string => `${count} of ${countDoses(total)} left`,
  dosesOf: (count: number, total: number): string => `${count} of ${countDoses(total)}`,
  ofTotal: (total: number): string => `of ${total}`,
  dosesLeftCaption: 'doses left',
  opened: (date: string): string => `Opened ${date}`,
  useBy: (date: string): string => `Use by ${date}`,
  lot: (lot: string): string => `Lot ${lot}`,
  daysToUseBy: (dayCount: number): string =>
    dayCount === 0 ? 'Use by today' : `${pluralize(dayCount, 'day')} to use-by`,
  expired: 'Expired',
  empty: 'Empty',
  supplyEnding: 'Supply ends soon',
  none: {
    title: 'No open vial',
    message: 'Count doses left and get a use-by warning',
    screenMessage: 'Enter what your vial holds. Each dose you log is then counted for you.',
  },
  locked: {
    title: 'Vial tracking',
    message: 'Doses left, use-by and run-out dates',
    badge: 'Pro',
    screenTitle: 'Vial tracking is part of Pro',
    screenMessage: 'Any vials you entered are kept, and their counts follow your logs.',
    action: 'See Dosemark Pro',
  },
  warnings: {
    headlines: {
      expired: (name: string): string => `${name} vial has expired`,
      empty: (name: string): string => `${name} vial is empty`,
      useBySoon: (name: string): string => `${name} is near its use-by`,
      low: (name: string): string => `${name} is running low`,
      supplyEnding: (name: string): string => `${name} supply ends soon`,
    },
    expired: (date: string): string => `This vial expired. Its use-by date was ${date}.`,
    empty: 'This vial is empty.',
    useBySoon: (dayCount: number): string =>
      `The use-by date is ${['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`}.`,
    low: (count: number): string => `${countDoses(count)} left in this vial.`,
    supplyEnding: (date: string): string => `Your supply doesn’t cover the dose on ${date}.`,
    lastOne: (date: string): string => `last one ${date}`,
    useByWas: (date: string): string => `Use-by was ${date}`,
    startNext: 'Start a new vial to keep counting',
    notCovered: (date: string): string => `Not covered from ${date}`,
  },
  forecast: {
    paused: 'There is no forecast while this peptide is paused.',
    finished: 'This schedule is finished, so there is no forecast.',
    leftAtUseBy: (count: number): string => `${countDoses(count)} will be left at the use-by date.`,
    outlastsUseBy: (count: number, date: string): string =>
      `On your schedule, ${countDoses(count)} will be left at the use-by date. The first dose after it is ${date}.`,
    runsOut: (lastDate: string, nextDate: string): string =>
      `On your schedule, this vial’s last dose is ${lastDate}. You need the next vial on ${nextDate}.`,
    coversCourse: (date: string): string =>
      `This vial covers the rest of your schedule, to ${date}.`,
    nextDose: (date: string): string => `You need a new vial for your next dose, on ${date}.`,
  },
  timeline: {
    useBy: 'Use by',
    legend: {
      used: (count: number): string => `${count} used`,
      covered: (count: number): string => `${count} planned`,
      afterUseBy: (count: number): string => `${count} after use-by`,
      spare: (count: number): string => `${count} not needed`,
    },
    summary: (usedCount: number, coveredCount: number, lateCount: number): string =>
      `Timeline: ${countDoses(usedCount)} used, ${coveredCount} planned by the use-by date and ${lateCount} after it.`,
  },
  correctCount: 'Correct count',
  correctCountMessage: (total: number): string => `How many of its ${countDoses(total)} are left?`,
  startNew: 'Start new vial',
  edit: 'Edit vial',
  discard: 'Discard vial',
  discardHint: 'Keeps its record under past vials',
  delete: 'Delete vial',
  supply: {
    unopened: (count: number): string =>
      count === 0 ? 'No unopened vials' : pluralize(count, 'unopened vial'),
    covers: (date: string): string => `Your supply covers doses to ${date}`,
    hint: 'Add spares to see how long they last',
    unopenedTitle: 'Unopened vials',
    unopenedLabel: 'Number of vials',
    unopenedMessage: 'Each one is counted at the size of your current vial.',
    leadTitle: 'Supply reminder',
    leadDays: (dayCount: number | null): string =>
      dayCount === null ? 'Off' : `${pluralize(dayCount, 'day')} before your supply ends`,
    leadLabel: 'Days of notice',
    leadMessage: 'One reminder, before the first dose that your supply doesn’t cover.',
    turnOff: 'Turn off',
  },
  record: {
    link: 'Doses from this vial',
    usedOf: (usedCount: number, total: number): string => `${usedCount} of ${total} used`,
    emptyTitle: 'No doses logged from this vial',
    emptyMessage: 'Doses appear here when a log is counted against it.',
    states: { open: 'Open', usedUp: 'Used up', discarded: 'Discarded' },
  },
  pastVials: 'Past vials',
  showOlder: 'Show older vials',
  editor: {
    newTitle: (name: string): string => `New ${name} vial`,
    doses: 'Doses',
    totalDoses: 'Total doses',
    dosesRemaining: 'Doses left',
    calculate: 'Work it out from the amount',
    vialAmount: 'Amount in the vial',
    vialUnit: 'Unit of the amount in the vial',
    calculation: (vialAmount: string, dose: string, count: number): string =>
      `${vialAmount} ÷ your dose of ${dose} = ${pluralize(count, 'full dose')}`,
    calculationHint: (dose: string): string => `It is divided by your dose of ${dose}.`,
    dates: 'Dates',
    opened: 'Opened',
    useBy: 'Use by',
    useByModes: { days: 'Days after opening', date: 'A date' },
    useByDays: 'Number of days',
    useByDate: 'Use-by date',
    chooseDate: 'Choose a date',
    useByHint: 'Take this from your label or pharmacist.',
    lot: 'Lot (optional)',
    countEarlierLogs: (count: number): string =>
      `Count ${pluralize(count, 'dose')} logged since it was opened`,
    countEarlierLogsHint: 'Each one is taken off the doses left',
    replaces: (count: number): string =>
      count === 0
        ? 'Your current vial is kept as used up.'
        : `Your current vial is kept as discarded, with ${countDoses(count)} left.`,
    start: 'Start vial',
  },
  recount: {
    title: 'Recount your vial?',
    message: (oldDose: string, newDose: string): string =>
      `Your dose changed from ${oldDose} to ${newDose}. Counts round down.`,
    arithmetic: (count: number, oldDose: string, newDose: string, result: number): string =>
      `${count} × ${oldDose} ÷ ${newDose} = ${result}`,
    accept: (count: number, total: number): string => `Recount to ${count} of ${total}`,
    decline: (count: number, total: number): string => `Keep ${count} of ${total}`,
    manualTitle: 'Check your vial’s count',
    manualMessage: (oldDose: string, newDose: string): string =>
      `Your dose changed from ${oldDose} to ${newDose}, and Dosemark can’t work out the new count from those.`,
  },
  log: {
    switchLabel: 'Count against the vial',
    leaves: (count: number, total: number): string =>
      `Leaves ${count} of ${countDoses(total)} in your vial`,
    takesFromPast: (date: string): string => `Takes a dose from the vial opened ${date}`,
    cameFrom: (date: string): string => `Taken from the vial opened ${date}`,
    takesNone: 'Not counted against a vial',
  },
  toasts: {
    started: 'New vial started',
    updated: 'Vial updated',
    discarded: 'Vial moved to past vials',
    deleted: 'Vial deleted',
  },
};

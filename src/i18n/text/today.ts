import { joinList } from './grammar';

export const todayText = {
  settings: 'Settings',
  logOther: 'Log an extra or past dose',
  nextInjectionIn: 'Next injection in',
  allDoneNextIn: 'All done today · next in',
  nothingTodayNextIn: 'Nothing due today · next in',
  scheduledDose: 'Your scheduled dose is',
  dueNow: 'Due now',
  overdueBy: 'Overdue by',
  moreDue: (count: number): string => `+${count}\u00a0more`,
  nothingScheduled: 'Nothing is scheduled',
  allPaused: 'Paused',
  allPausedHint: 'Resume whenever you’re ready',
  allFinished: 'Finished',
  allFinishedHint: 'Your history is kept',
  logged: 'logged',
  loggedSummary: (count: number, total: number): string =>
    `${count} of ${total} doses logged today`,
  streak: (dayCount: number): string => (dayCount === 0 ? 'No streak' : `${dayCount}-day streak`),
  noDoses: 'No doses today',
  noDosesHint: 'Use + to log an extra or past dose',
  comingUp: 'Coming up',
  yourPeptides: 'Your peptides',
  lapse: {
    paused: (names: string[]): string =>
      `Pro has ended, so ${joinList(names)} ${names.length === 1 ? 'is' : 'are'} paused and won’t remind you.`,
    proIsBack: (names: string[]): string =>
      `Pro is back. ${joinList(names)} ${names.length === 1 ? 'is' : 'are'} still paused.`,
    seePro: 'See Pro',
    resume: 'Resume',
    keepPaused: 'Keep paused',
    dropsOn: (dayAndTime: string): string =>
      `The store can’t be reached to confirm Pro. Unless you go online, Pro ends: ${dayAndTime}.`,
  },
};

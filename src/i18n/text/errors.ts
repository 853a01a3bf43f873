import { MAX_AMOUNT, MAX_DECIMAL_PLACES } from '@/core/amount';
import { MAX_TIMES_PER_DAY } from '@/core/protocolForm';
import type { Range } from '@/core/validation';

export const errorText = {
  amount: {
    empty: 'Enter an amount.',
    notANumber: 'Use digits and one decimal mark, with no letters or spaces.',
    tooManyDecimals: `Use at most ${MAX_DECIMAL_PLACES} decimal places.`,
    notPositive: 'The amount must be more than 0.',
    tooLarge: `The amount can be at most ${MAX_AMOUNT}.`,
  },
  ambiguousAmount: (typed: string, grouped: string, decimal: string): string =>
    `“${typed}” could mean ${grouped} or ${decimal}. Type the one you mean.`,
  numberRequired: ({ min, max }: Range): string => `Enter a number from ${min} to ${max}.`,
  notWholeNumber: ({ min, max }: Range): string => `Use a whole number, from ${min} to ${max}.`,
  outOfRange: ({ min, max }: Range): string => `This must be from ${min} to ${max}.`,
  tooLong: (maxLength: number): string => `Use at most ${maxLength} characters.`,
  beforePreviousVial: (date: string): string =>
    `This can’t be before your last vial was opened, on ${date}.`,
  remainingAboveTotal: (totalDoses: number): string =>
    `This can’t be more than the total of ${totalDoses}.`,
  nameRequired: 'Enter a name.',
  nameTaken: 'That name is already in the list. Choose it there, or use another name.',
  weekdayRequired: 'Choose at least one day.',
  timeRequired: 'Add at least one time.',
  tooManyTimes: `Use at most ${MAX_TIMES_PER_DAY} times a day.`,
  noOccurrences:
    'This schedule never has a dose: every day you chose falls in the off days. Change the days, the cycle or the start date.',
  futureTime: 'That time is in the future. Choose now or earlier.',
  futureDate: 'That date is in the future. Choose today or earlier.',
  dateRequired: 'Choose a date.',
  useByBeforeOpening: 'The use-by date can’t be before the opened date.',
  refusals: {
    notFound: 'That item no longer exists.',
    proRequired: 'That needs Dosemark Pro.',
    futureTime: 'That time is in the future.',
    invalidCount: 'Doses left can’t be more than the total.',
  },
  writeFailed: 'That wasn’t saved, and nothing changed. Please try again.',
  refreshFailed: 'Your logbook couldn’t be brought up to date. Check your phone’s free storage.',
  openFailed: 'That couldn’t be opened. Please try again.',
  purgeFailed: 'Your data is deleted, but the file couldn’t be cleaned. Delete all data again.',
  startup: {
    title: 'Your logbook didn’t open',
    message: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen couldn’t be shown. Your logbook is unchanged.',
  },
  notFound: {
    title: 'There’s nothing here',
    message: 'It may have been deleted, or the link is out of date.',
    action: 'Go to Today',
  },
};

import type { ScheduleChangeAnswers, ScheduleChangeQuestion } from '@/core/scheduleChange';
import type { ButtonProps } from '@/design/Button';
import type { DialogProps } from '@/design/Dialog';
import type { Formatter } from '@/i18n/format';
import { text } from '@/i18n/text';

const changeText = text.protocols.scheduleChange;

/** Both answers look alike: the app does not recommend either. */
export function buildScheduleChangeDialog(
  question: ScheduleChangeQuestion,
  { formatTime, formatDayAndTime }: Formatter,
  onAnswer: (answer: ScheduleChangeAnswers) => void,
  onDismiss: () => void,
): DialogProps {
  const buildAction = (label: string, answer: ScheduleChangeAnswers): ButtonProps => ({
    label,
    variant: 'tonal',
    onPress: () => onAnswer(answer),
  });
  const dismissal = { dismissLabel: text.common.discard.cancel, onDismiss };

  if (question.kind === 'keepTodayDoses') {
    return {
      ...dismissal,
      title: changeText.keepTitle(question.times.length),
      message: changeText.keepMessage(question.times.map(formatTime)),
      actions: [
        buildAction(changeText.keep, { keepsTodayDoses: true }),
        buildAction(changeText.drop, { keepsTodayDoses: false }),
      ],
    };
  }
  const firstDose = formatDayAndTime(question.firstDoseAt);
  const secondDose = formatDayAndTime(question.secondDoseAt);
  return {
    ...dismissal,
    title: changeText.tooSoonTitle,
    message: changeText.tooSoonMessage(formatDayAndTime(question.lastScheduledAt), firstDose),
    actions: [
      buildAction(changeText.startWith(firstDose), { skipsFirstDose: false }),
      buildAction(changeText.startWith(secondDose), { skipsFirstDose: true }),
    ],
  };
}

import { commonText } from './common';
import { doseText } from './doses';
import { errorText } from './errors';
import { historyText } from './history';
import { legalText } from './legal';
import { notifierText } from './notifier';
import { onboardingText } from './onboarding';
import { paywallText } from './paywall';
import { progressText } from './progress';
import { protocolText } from './protocols';
import { reminderText } from './reminders';
import { settingsText } from './settings';
import { todayText } from './today';
import { vialText } from './vials';
import { widgetText } from './widgets';

/** Every user-visible text. */
export const text = {
  common: commonText,
  doses: doseText,
  errors: errorText,
  history: historyText,
  legal: legalText,
  notifier: notifierText,
  onboarding: onboardingText,
  paywall: paywallText,
  progress: progressText,
  protocols: protocolText,
  reminders: reminderText,
  settings: settingsText,
  today: todayText,
  vials: vialText,
  widgets: widgetText,
};

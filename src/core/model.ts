import type { LocalDate, LocalDateTime } from './calendar';
import type { Schedule } from './schedule';

export const PEPTIDE_CATEGORIES = ['glp1', 'healing', 'hormone', 'gh', 'other'] as const;
export type PeptideCategory = (typeof PEPTIDE_CATEGORIES)[number];

export const DOSE_UNITS = ['mg', 'mcg', 'IU', 'ml', 'units'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const BODY_SITES = [
  'armLeft',
  'armRight',
  'abdomenLeft',
  'abdomenRight',
  'thighLeft',
  'thighRight',
  'gluteLeft',
  'gluteRight',
] as const;
export const SITES = [...BODY_SITES, 'other'] as const;
export type BodySite = (typeof BODY_SITES)[number];
export type Site = (typeof SITES)[number];

export const PROTOCOL_COLORS = [
  'teal',
  'violet',
  'orange',
  'blue',
  'pink',
  'green',
  'gold',
  'slate',
] as const;
export type ProtocolColor = (typeof PROTOCOL_COLORS)[number];

export const FOLLOW_UP_COUNTS = [1, 3, 5] as const;
export type FollowUpCount = (typeof FOLLOW_UP_COUNTS)[number];

export interface Peptide {
  id: string;
  name: string;
  category: PeptideCategory;
  isCustom: boolean;
  createdAt: LocalDateTime;
}

export interface Dose {
  doseAmount: number;
  doseUnit: DoseUnit;
}

/** The fields that the Protocol Editor sets. */
export interface ProtocolSettings extends Schedule, Dose {
  finishAfterCount: number | null;
  followUpCount: FollowUpCount;
  followUpSpacingMin: number;
  color: ProtocolColor;
}

export type ProtocolState = 'active' | 'paused' | 'finished';

export interface Protocol extends ProtocolSettings {
  id: string;
  peptideId: string;
  state: ProtocolState;
  pausedAt: LocalDateTime | null;
  pauseReason: 'user' | 'proLapse' | null;
  finishedAt: LocalDateTime | null;
  finishReason: 'user' | 'countReached' | null;
  /** Occurrences before this time have been generated, and are not generated again. */
  generatedUntil: LocalDateTime;
  unopenedVialCount: number;
  /** Days of notice before the supply ends; null turns the notice off. */
  supplyLeadDays: number | null;
  createdAt: LocalDateTime;
  updatedAt: LocalDateTime;
}

export type DoseStatus = 'pending' | 'injected' | 'skipped' | 'missed';
export type EntryStatus = Exclude<DoseStatus, 'pending'>;

export interface DoseItem {
  id: string;
  protocolId: string;
  kind: 'scheduled' | 'extra';
  status: DoseStatus;
  /** Null for an extra dose. */
  scheduledAt: LocalDateTime | null;
  /** Time of the injection; null unless `status` is injected. */
  loggedAt: LocalDateTime | null;
  loggedUtcOffsetMinutes: number | null;
  /** When the user logged or skipped the item. Editing a log does not change it. */
  recordedAt: LocalDateTime | null;
  amount: number;
  unit: DoseUnit;
  site: Site | null;
  notes: string;
  onTime: boolean | null;
  wasMissed: boolean;
  xpAwarded: number;
  /** The vial that this log took one dose from. */
  vialId: string | null;
}

export interface ScheduledItem extends DoseItem {
  scheduledAt: LocalDateTime;
}

/** The fields that the Vial Editor sets. */
export interface VialDetails {
  totalDoses: number;
  dosesRemaining: number;
  openedAt: LocalDate;
  useBy: LocalDate;
  /** Set when the user entered `useBy` as a number of days after opening. */
  useByDays: number | null;
  lot: string;
}

export interface Vial extends VialDetails {
  id: string;
  protocolId: string;
  /** Null while the vial is open. The vial is in use from `openedAt` until the day before this. */
  closedAt: LocalDate | null;
  closeReason: 'usedUp' | 'discarded' | null;
}

/** A protocol with the figures that commands decide by. */
export interface ProtocolSummary extends Protocol {
  name: string;
  injectedCount: number;
  /** Injected, skipped and missed items. */
  entryCount: number;
}

/** A protocol with the related rows that screens, reminders and widgets read. */
export interface ProtocolOverview extends ProtocolSummary {
  /** Oldest first. */
  pendingItems: ScheduledItem[];
  openVial: Vial | null;
}

export interface Settings {
  disclaimerAccepted: boolean;
  onboardingCompleted: boolean;
  defaultUnit: DoseUnit;
  defaultFollowUpCount: FollowUpCount;
  defaultFollowUpSpacingMin: number;
  showNamesInReminders: boolean;
  /** The store's last answer. */
  proActive: boolean;
  /** Epoch milliseconds of that answer. */
  proCheckedAt: number | null;
  /** The last clock reading while Pro was active, in epoch milliseconds. */
  proClockReadAt: number | null;
  /** The last notification response that was handled. */
  lastResponseId: string | null;
}

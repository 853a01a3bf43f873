import type { AppDriver, LaunchOptions } from '../support/AppDriver';

/** Called in each state of a tour. `isLong` marks a screen that continues below the viewport. */
export type VisitState = (stateName: string, options?: { isLong: boolean }) => Promise<void>;

/** One launch, and a walk from it through some states of the app. */
export interface Tour {
  name: string;
  launch: LaunchOptions;
  /** Also part of the accessibility audit. */
  isAudited?: boolean;
  walk(app: AppDriver, visit: VisitState): Promise<void>;
}

export const LONG = { isLong: true };

export const COLOR_SCHEMES = ['light', 'dark'] as const;

import type { Moment } from '@/core/moment';

export interface Clock {
  getNow(): Moment;
  /** Calls `listener` whenever the minute changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

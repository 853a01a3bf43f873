export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a notification opens. */
export type NotificationTarget =
  { kind: 'dose'; doseItemId: string } | { kind: 'vial'; protocolId: string } | { kind: 'today' };

export interface NotificationRequest {
  /** Deterministic: scheduling an id that is already pending replaces that notification. */
  id: string;
  fireAt: Date;
  title: string;
  body: string;
  /** A dose target adds the Log and Skip buttons. */
  target: NotificationTarget;
}

export interface NotificationResponse {
  /** Equal for repeated deliveries of the same tap. */
  id: string;
  action: 'open' | 'log' | 'skip';
  target: NotificationTarget;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Resolves to the notification's id. */
  schedule(request: NotificationRequest): Promise<string>;
  /** Removes the notifications, whether pending or delivered. Unknown ids are ignored. */
  cancel(ids: string[]): Promise<void>;
  /** False when Android may deliver notifications late because exact alarms are not allowed. */
  canScheduleExactAlarms(): boolean;
  openExactAlarmSettings(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /**
   * Calls `listener` for each tap, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}

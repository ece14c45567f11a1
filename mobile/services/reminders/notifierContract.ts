/** Whether the system lets the app notify. `askable` means that a prompt can still be shown. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

/** A system notification. */
export interface Alert {
  key: string;
  at: string;
  title: string;
  body: string;
}

/** The system's notifications, as reminders need them. */
export interface Notifier {
  permission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, and resolves when it is answered. */
  ask(): Promise<void>;
  /** Resolves true if the system will show the alert at its time, even with the app closed. */
  schedule(alert: Alert): Promise<boolean>;
  showNow(alert: Alert): Promise<void>;
  /** Cancels every scheduled alert, and takes away every shown one, but these. */
  keepOnly(keys: ReadonlySet<string>): Promise<void>;
  /** Calls back when a scheduled alert goes off while the app is open. */
  onDelivered(listener: (key: string) => void): () => void;
  /** Calls back when an alert is tapped, also for the one that launched the app. */
  onOpened(listener: (key: string) => void): () => void;
}

import type { Unsubscribe } from '../util/state';

export interface NotificationContent {
  title: string;
  text: string;
}

export interface ForegroundService {
  /**
   * Starts the service, or updates its notification when it is running.
   * Rejects when Android refuses a start from the background.
   */
  start(content: NotificationContent, options: { usesStrap: boolean }): Promise<void>;
  /** Stops the service and removes the alert. */
  stop(): void;
  /** Posts a separate, audible notification. Has no effect when notifications are denied. */
  showAlert(content: NotificationContent): void;
  dismissAlert(): void;
  /** Fires when either notification is pressed. */
  subscribeToNotificationPress(listener: () => void): Unsubscribe;
}

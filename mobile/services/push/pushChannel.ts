import type { ReminderMessage } from '@gtd/core/wire/sync';

/** How reminders reach this device. A push vendor would plug in here. */
export interface PushChannel {
  /** Starts taking messages, under the token that the backend holds for this device. */
  register(token: string): Promise<void>;
  /** Adds a handler, and returns the function that removes it. A message may come twice. */
  onMessage(handler: (message: ReminderMessage) => void): () => void;
  unregister(): Promise<void>;
}

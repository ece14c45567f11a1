import type { ReminderMessage } from '@gtd/core/wire/sync';
import type { Logger } from 'pino';

/** What open streams need to hear of, on whichever node it happened. */
export type ServerEvent =
  | { type: 'changed'; userId: string; mark?: string }
  | { type: 'sessionEnded'; userId: string; sessionId: string }
  | { type: 'accountDeleted'; userId: string }
  | { type: 'reminder'; userId: string; message: ReminderMessage }
  /** Events may have been missed: every stream checks its session again, and catches up. */
  | { type: 'resync' };

export interface EventBus {
  /** Call it after the commit. It neither waits nor throws. */
  publish(event: ServerEvent): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: ServerEvent) => void): () => void;
}

/** A bus within this process. */
export function createEventBus(log: Logger): EventBus {
  const listeners = new Set<(event: ServerEvent) => void>();
  return {
    publish(event) {
      for (const listener of listeners) {
        try {
          listener(event);
        } catch (err) {
          log.error({ err }, 'An event listener failed');
        }
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import type { WriterHooks, WriterLock } from './writerLock';

const NAME = 'gtd-organizer-writer';
const PATIENCE_MS = 3000;

/** One tab writes at a time. A tab takes over when the user turns to it. */
export function createWriterLock({ gained, losing, onKeptWaiting }: WriterHooks): WriterLock {
  const requests = new BroadcastChannel(NAME);
  let claimed: Promise<void> | undefined;

  async function othersAreWaiting() {
    const { pending = [] } = await navigator.locks.query();
    return pending.some((lock) => lock.name === NAME);
  }

  function untilWanted() {
    return new Promise<void>((resolve) => {
      requests.onmessage = () => resolve();
      void othersAreWaiting().then((waiting) => waiting && resolve());
    });
  }

  function claim() {
    return (claimed ??= new Promise<void>((resolve) => {
      // The lock is never taken by force: a tab that woke up would write over this one's Outbox.
      const patience = setTimeout(() => onKeptWaiting(true), PATIENCE_MS);
      void navigator.locks.request(NAME, async () => {
        clearTimeout(patience);
        onKeptWaiting(false);
        await gained();
        resolve();
        await untilWanted();
        claimed = undefined;
        await losing();
      });
      // The answer to a query comes after the request is queued, so no holder can miss both.
      void navigator.locks.query().then(() => requests.postMessage('wanted'));
    }));
  }

  const claimIfSeen = () => void (document.hidden || claim());
  for (const event of ['focus', 'visibilitychange', 'pointerdown', 'keydown']) {
    window.addEventListener(event, claimIfSeen, { capture: true });
  }
  return { claim };
}

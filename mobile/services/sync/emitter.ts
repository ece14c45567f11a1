/** Tells listeners of events, in order even when a listener causes the next one. */
export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();
  private readonly queue: Event[] = [];

  readonly subscribe = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(event: Event): void {
    if (this.queue.push(event) > 1) return;
    for (const next of this.queue) {
      for (const listener of [...this.listeners]) {
        try {
          listener(next);
        } catch (error) {
          // A listener's fault is reported, but must not break off a save or a sync half done.
          void Promise.reject(error);
        }
      }
    }
    this.queue.length = 0;
  }
}

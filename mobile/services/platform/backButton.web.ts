// A page can't refuse Back, so it is given something to spend: a spare copy of the current history
// entry. Taking the spare away again would race with the router's own moves. So it stays on top, and
// the router's calls are adjusted so that it never knows: its next entry takes the spare's place.

interface EntryState {
  /** The router's name for the entry, which the spare shares. */
  id?: string;
  spare?: boolean;
}

/** Time for what Back has closed to leave the screen. */
const SETTLE_MS = 50;

const push = history.pushState.bind(history);
const replace = history.replaceState.bind(history);
const go = history.go.bind(history);

const catchers: { onBack: (() => void) | null }[] = [];
/** The router may rewrite an address while it is on the spare, which leaves the original behind. */
const addresses = new Map<string, string>();
let here: EntryState = history.state ?? {};
let travelling = false;
let spareAhead = false;

history.pushState = (state: EntryState | null, title, url) => {
  (here.spare ? replace : push)(state, title, url);
  here = { ...state };
  spareAhead = false;
  provideSpare();
};

history.replaceState = (state: EntryState | null, title, url) => {
  here = here.spare ? { ...state, spare: true } : { ...state };
  replace(here, title, url);
  if (here.id) addresses.set(here.id, location.href);
};

history.go = (steps = 0) => {
  travelling = true;
  go(here.spare && steps < 0 ? steps - 1 : steps);
};

function provideSpare() {
  if (here.spare || travelling || !catchers.at(-1)?.onBack) return;
  // Chrome's Back skips entries that were added with no tap or key, so an old spare is used again.
  if (spareAhead) return history.go(1);
  here = { ...here, spare: true };
  push(here, '');
}

function arrive(event: PopStateEvent) {
  const from = here;
  here = event.state ?? {};
  const address = here.id && addresses.get(here.id);
  if (address && address !== location.href) replace(here, '', address);
  const sameEntry = from.id === here.id && from.spare !== here.spare;
  spareAhead = sameEntry && !here.spare;
  travelling = false;
  setTimeout(provideSpare, SETTLE_MS);

  if (sameEntry) event.stopImmediatePropagation();
  if (!spareAhead) return;
  const onBack = catchers.at(-1)?.onBack;
  if (onBack) onBack();
  else go(-1);
}

window.addEventListener('popstate', arrive);

/**
 * Has Back do something else than leave the screen, until the returned function is called. The
 * latest caller wins. With null it is left to the router, whoever has asked before.
 */
export function catchBack(onBack: (() => void) | null): () => void {
  const catcher = { onBack };
  catchers.push(catcher);
  // By then the router has named the entry, also at start-up.
  queueMicrotask(provideSpare);
  return () => {
    catchers.splice(catchers.indexOf(catcher), 1);
    setTimeout(provideSpare, SETTLE_MS);
  };
}

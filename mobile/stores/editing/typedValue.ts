import { createStore } from 'zustand';
import { topLayer } from '@/stores/shell/layers';
import { showToast } from '@/stores/shell/toasts';
import { saveErrorText } from './edits';

/** How a value came to be finished: by Enter or a picker, or by leaving its field or form. */
export type Finish = 'entered' | 'left';

/** The field that a value is typed in. */
export interface ValueField<Typed> {
  label: string;
  layer: string;
  /** Reads and saves what was typed. To refuse it, throw or reject with InvalidInput. */
  save(typed: Typed, how: Finish): unknown;
}

interface TypedState<Typed> {
  /** Null while the field shows the saved value. */
  typed: Typed | null;
  error: string | null;
}

const SAVED = { typed: null, error: null };

/** The values that have been typed, and are neither saved nor dropped. */
const unfinished = new Set<
  Pick<TypedValue<unknown>, 'label' | 'layer' | 'state' | 'finish' | 'drop'>
>();

const unfinishedIn = (layer: string) => [...unfinished].filter((value) => value.layer === layer);

/**
 * A date, time, number or name while it is typed. On its way it passes through values that no one
 * means, such as 100 before 1000, so nothing is saved until it is finished.
 */
export class TypedValue<Typed> {
  readonly state = createStore<TypedState<Typed>>(() => SAVED);
  private closed = false;

  constructor(private field: ValueField<Typed>) {}

  /** Takes the field as it was last drawn, so that a save sees the latest props. */
  follow(field: ValueField<Typed>): void {
    this.field = field;
  }

  get label() {
    return this.field.label;
  }

  get layer() {
    return this.field.layer;
  }

  readonly type = (typed: Typed): void => this.show({ typed, error: null });

  /** Lets the field show the saved value again. */
  readonly drop = (): void => this.show(SAVED);

  /** Saves what was typed. False if that is refused; it then stays in the field, beside the reason. */
  readonly finish = async (how: Finish): Promise<boolean> => {
    const { typed } = this.state.getState();
    if (typed === null) return true;
    try {
      const saving = this.field.save(typed, how);
      this.drop();
      await saving;
    } catch (refusal) {
      this.refuse(typed, saveErrorText(refusal));
      return false;
    }
    // This value may have made room for one that was refused, as a start date does for a due date.
    for (const other of unfinishedIn(this.layer)) {
      if (other.state.getState().error) void other.finish('left');
    }
    return true;
  };

  /** Takes a whole value at once, as from a picker or a suggestion, in place of what was typed. */
  readonly pick = (typed: Typed): Promise<boolean> => {
    this.type(typed);
    return this.finish('entered');
  };

  /** Tells of the field being on screen, until the returned function is called. */
  mount(): () => void {
    this.closed = false;
    return () => {
      this.closed = true;
      const { typed, error } = this.state.getState();
      if (typed !== null && error) this.refuse(typed, error);
      else void this.finish('left');
    };
  }

  private refuse(typed: Typed, error: string) {
    if (this.closed) {
      this.drop();
      showToast('note', { message: `${this.label} was not saved. ${error}` });
    } else {
      this.show({ typed: this.state.getState().typed ?? typed, error });
    }
  }

  private show(state: TypedState<Typed>) {
    if (state.typed === null) unfinished.delete(this);
    else unfinished.add(this);
    this.state.setState(state);
  }
}

/** Whether a field in view holds a value that is not saved. */
export const hasUnfinishedValues = () => unfinishedIn(topLayer()).length > 0;

/** Finishes the values in view. Returns the label of one that is refused; its field then says why. */
export async function finishValues(): Promise<string | undefined> {
  const values = unfinishedIn(topLayer());
  const saved = await Promise.all(values.map((value) => value.finish('left')));
  return values[saved.indexOf(false)]?.label;
}

/** Forgets the values in view, where their form is being thrown away. */
export function dropValues(): void {
  for (const value of unfinishedIn(topLayer())) value.drop();
}

/** Finishes every value, since the app or the account is closing. Says whether there were any. */
export function finishAllValues(): boolean {
  const values = [...unfinished];
  for (const value of values) void value.finish('left');
  return values.length > 0;
}

import type { Edit } from '@gtd/core/records/edits';
import { whole, type RecordReader, type RuleInput } from '@gtd/core/records/reader';
import type { Entity } from '@gtd/core/records/types';
import { currentAccount, currentUserId } from '@/stores/account/account';
import { canWrite, claimWriting, commit, saveErrorText } from './edits';
import { finishAllValues } from './typedValue';
import { showToast } from '@/stores/shell/toasts';

const PAUSE_MS = 400;

export interface DraftTarget {
  entity: Entity;
  id: string;
  field: string;
}

/** Turns typed text into edits. `basedOn` goes to `updateRecord`. */
export type DraftWriter = (input: RuleInput, text: string, basedOn: number) => readonly Edit[];

interface DraftState {
  /** What the user typed; null while the field shows the stored value. */
  text: string | null;
  error: string | null;
}

const IDLE: DraftState = { text: null, error: null };

/** A field's stored text, or '' if there is none. */
export function storedText(records: RecordReader, { entity, id, field }: DraftTarget): string {
  const fields: Record<string, unknown> = { ...whole(records.get(entity, id)) };
  return typeof fields[field] === 'string' ? fields[field] : '';
}

/** Text being typed into one field of one record. */
export class FieldDraft {
  /** Drafts that could not be saved when their screen closed; they come back with it. */
  private static readonly unsaved = new Map<string, FieldDraft>();
  /** Drafts whose text is not on disk yet. */
  private static readonly atRisk = new Set<FieldDraft>();

  private readonly userId = currentUserId();
  private state = IDLE;
  private listener: (() => void) | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private pending: DraftWriter | null = null;
  private saving: Promise<void> | undefined;
  /** The stored text that this draft grew from, and the version at which it was last seen. */
  private seen = { text: '', version: 0 };

  private constructor(
    private readonly target: DraftTarget,
    private readonly key: string,
  ) {}

  static of(target: DraftTarget): FieldDraft {
    const key = [currentUserId(), target.id, target.field].join();
    return FieldDraft.unsaved.get(key) ?? new FieldDraft(target, key);
  }

  /** Starts to save every draft that can be saved now, and says whether any words are not on disk. */
  static saveAll(): boolean {
    const hadValues = finishAllValues();
    const drafts = [...FieldDraft.atRisk];
    for (const draft of drafts) if (canWrite(draft.userId)) void draft.save();
    return hadValues || drafts.some(({ state }) => !state.error || state.text?.trim());
  }

  /** Drops the drafts of an account that is gone. */
  static forget(userId: string): void {
    for (const draft of FieldDraft.atRisk) {
      if (draft.userId !== userId) continue;
      draft.pending = null;
      draft.show(IDLE);
      draft.drop();
    }
  }

  readonly snapshot = () => this.state;

  readonly subscribe = (listener: () => void) => {
    this.listener = listener;
    return () => void (this.listener = undefined);
  };

  type(text: string, write: DraftWriter): void {
    if (this.state.text === null) this.seen = this.stored();
    this.pending = write;
    FieldDraft.atRisk.add(this);
    this.show({ text, error: null });
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.save(), PAUSE_MS);
  }

  /** Saves what was typed since the last save. */
  async save(): Promise<void> {
    clearTimeout(this.timer);
    const { text } = this.state;
    if (this.pending && text !== null) this.saving = this.write(this.pending, text);
    await this.saving;
  }

  /** Saves, then lets the field follow the record again. */
  async leave(): Promise<void> {
    await this.save();
    if (!FieldDraft.atRisk.has(this)) this.show(IDLE);
  }

  /** The field is gone from the screen. Words that can't be saved wait for its return. */
  async abandon(): Promise<void> {
    await this.leave();
    const { text, error } = this.state;
    if (error && text?.trim()) {
      FieldDraft.unsaved.set(this.key, this);
      showToast('note', { message: `${error} Open it again to get your text back.` });
    } else {
      this.drop();
    }
  }

  private drop() {
    FieldDraft.unsaved.delete(this.key);
    FieldDraft.atRisk.delete(this);
  }

  private async write(writer: DraftWriter, text: string) {
    this.pending = null;
    try {
      if (!canWrite(this.userId)) await claimWriting(this.userId);
      // If another device has changed this very field, the old version makes that a conflict.
      const before = this.stored();
      if (before.text === this.seen.text) this.seen = before;
      const saved = commit((input) => writer(input, text, this.seen.version));
      const after = this.stored().text;
      if (after !== before.text) this.seen = { ...this.seen, text: after };
      await saved;
      if (this.state.text === text && !this.pending) FieldDraft.atRisk.delete(this);
    } catch (error) {
      if (this.state.text !== text) return;
      this.pending ??= writer;
      FieldDraft.atRisk.add(this);
      this.show({ text, error: saveErrorText(error) });
    }
  }

  private stored() {
    const { engine } = currentAccount();
    const { entity, id, field } = this.target;
    return {
      text: storedText(engine.records, this.target),
      version: engine.versionOf(entity, id, field),
    };
  }

  private show(state: DraftState) {
    this.state = state;
    this.listener?.();
  }
}

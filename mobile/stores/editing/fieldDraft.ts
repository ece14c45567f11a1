import { followRecord, homeOf, storedText, type TextTarget } from '@gtd/core/editing/typedText';
import type { Edit } from '@gtd/core/records/edits';
import type { RuleInput } from '@gtd/core/records/reader';
import { InvalidInput } from '@gtd/core/records/validation';
import { currentAccount, currentUserId } from '@/stores/account/account';
import { showToast } from '@/stores/shell/toasts';
import { canWrite, claimWriting, commit, saveErrorText } from './edits';
import { keepDraft, keptDraft, type Origin } from './keptDrafts';
import { finishAllValues } from './typedValue';

const PAUSE_MS = 400;

/** How often words that the storage refused are tried again. */
const RETRY_MS = 10_000;

/** Turns typed text into edits. `basedOn` goes to `updateRecord`. */
export type DraftWriter = (input: RuleInput, text: string, basedOn: number) => readonly Edit[];

interface DraftState {
  /** What the user typed; null while the field shows the stored value. */
  text: string | null;
  error: string | null;
}

const IDLE: DraftState = { text: null, error: null };

/** Free text that is being typed into one field of one record. It is saved at each pause. */
export class FieldDraft {
  /** Drafts whose text is not in their record on disk yet, by user and field. */
  private static readonly unsaved = new Map<string, FieldDraft>();

  private readonly userId = currentUserId();
  private state = IDLE;
  private listener: (() => void) | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private pending: DraftWriter | null = null;
  private saving: Promise<void> | undefined;
  private origin: Origin = { id: '', text: '', version: 0 };
  /** One stretch of typing, from the first key to leaving the field. It is undone as one step. */
  private stretch = { textBefore: '' };

  private constructor(
    private readonly target: TextTarget,
    private readonly key: string,
  ) {
    const kept = keptDraft(target);
    if (!kept) return;
    this.state = { text: kept.text, error: kept.error };
    this.origin = kept.origin;
    this.stretch = { textBefore: kept.origin.text };
  }

  /** A field's draft. It holds the words that could not be saved when the field was last open. */
  static of(target: TextTarget): FieldDraft {
    const key = [currentUserId(), target.id, target.field].join();
    return FieldDraft.unsaved.get(key) ?? new FieldDraft(target, key);
  }

  /** Starts to save all that is being typed anywhere, and says whether any of it is not on disk. */
  static saveAll(): boolean {
    const hadValues = finishAllValues();
    const drafts = [...FieldDraft.unsaved.values()];
    for (const draft of drafts) draft.saveIfWriter();
    return hadValues || drafts.some(({ state }) => !state.error || state.text?.trim());
  }

  /** Drops the drafts of an account that is gone. */
  static forget(userId: string): void {
    for (const draft of FieldDraft.unsaved.values()) {
      if (draft.userId === userId) draft.drop();
    }
  }

  readonly snapshot = () => this.state;

  readonly subscribe = (listener: () => void) => {
    this.listener = listener;
    return () => {
      if (this.listener === listener) this.listener = undefined;
    };
  };

  type(text: string, write: DraftWriter): void {
    if (this.state.text === null) {
      this.origin = this.stored();
      this.stretch = { textBefore: this.origin.text };
    }
    this.hold(write, { text, error: null });
    this.timer = setTimeout(() => void this.save(), PAUSE_MS);
  }

  /** The field is on screen. Words that were kept for it are tried again. */
  resume(write: DraftWriter): void {
    if (!this.state.error) return;
    this.hold(write, this.state);
    this.saveIfWriter();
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
    if (FieldDraft.unsaved.get(this.key) !== this) this.show(IDLE);
    else if (this.state.error && !this.state.text?.trim()) await this.restoreTextBefore();
  }

  /** The field is gone from the screen. Words that can't be saved wait for its return. */
  async abandon(): Promise<void> {
    await this.leave();
    const { text, error } = this.state;
    if (!error) return;
    const hasWords = Boolean(text?.trim());
    const sequel = hasWords ? 'Open it again to get your text back.' : 'The old text stands.';
    showToast('note', { message: `${error} ${sequel}` });
    if (!hasWords) this.drop();
  }

  private saveIfWriter() {
    if (canWrite(this.userId)) void this.save();
  }

  private hold(writer: DraftWriter, state: DraftState) {
    clearTimeout(this.timer);
    this.pending = writer;
    FieldDraft.unsaved.set(this.key, this);
    this.show(state);
  }

  private drop() {
    clearTimeout(this.timer);
    this.pending = null;
    FieldDraft.unsaved.delete(this.key);
    this.show(IDLE);
  }

  private async write(writer: DraftWriter, text: string) {
    this.pending = null;
    try {
      if (!canWrite(this.userId)) await claimWriting(this.userId);
      await this.commit(writer, text);
      this.keep(null);
      if (this.state.text !== text || this.pending) return;
      FieldDraft.unsaved.delete(this.key);
      this.show({ text, error: null });
    } catch (refusal) {
      if (this.state.text !== text) return;
      const error = saveErrorText(refusal);
      this.hold(this.pending ?? writer, { text, error });
      this.keep(text.trim() ? { text, error } : null);
      if (refusal instanceof InvalidInput) return;
      this.timer = setTimeout(() => this.saveIfWriter(), RETRY_MS);
    }
  }

  private async commit(writer: DraftWriter, text: string) {
    // If another device has changed this very field, the old version makes that a conflict.
    const before = this.stored();
    if (before.text === this.origin.text) this.origin = before;
    const { origin } = this;
    const basedOn = before.id === origin.id ? origin.version : 0;
    const saved = commit(
      (input) =>
        followRecord(input.records, this.target, writer(input, text, basedOn), origin.text),
      { joins: this.stretch },
    );
    const after = this.stored().text;
    if (after !== before.text) this.origin = { ...origin, text: after };
    try {
      await saved;
    } catch (refusal) {
      // The record is as it was, so the next try grows from the same text.
      if (this.origin.text === after) this.origin = origin;
      throw refusal;
    }
  }

  /** A title that was erased letter by letter, and left empty, must not stay at its first letter. */
  private async restoreTextBefore() {
    const isOurs = canWrite(this.userId) && this.stored().text === this.origin.text;
    if (!this.pending || !isOurs) return;
    // The field already shows a refusal, and the next save tells of a full disk.
    await this.commit(this.pending, this.stretch.textBefore).catch(() => undefined);
  }

  private keep(unsaved: { text: string; error: string } | null) {
    if (currentUserId() !== this.userId) return;
    keepDraft(this.target, unsaved && { ...unsaved, origin: this.origin });
  }

  private stored(): Origin {
    const { engine } = currentAccount();
    const home = homeOf(engine.records, this.target);
    const version = engine.versionOf(home.entity, home.id, home.field);
    return { id: home.id, text: storedText(engine.records, home), version };
  }

  private show(state: DraftState) {
    this.state = state;
    this.listener?.();
  }
}

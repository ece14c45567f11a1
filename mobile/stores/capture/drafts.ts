import type { Taking, Typed } from '@gtd/core/capture/capture';
import type { Edit } from '@gtd/core/records/edits';
import type { RuleInput } from '@gtd/core/records/reader';
import { useMemo } from 'react';
import { create } from 'zustand';
import { currentUserId } from '@/stores/account/account';
import { commit, saveErrorText } from '@/stores/editing/edits';
import {
  getLocalValue,
  setLocalValue,
  useLocalValue,
  type DraftName,
} from '@/stores/shell/localValues';

interface DraftState {
  /** The field's text while it differs from the stored one, which also holds what is being saved. */
  typed: string | null;
  error: string | null;
}

/** How a draft is sent. */
export interface Sending {
  taking: Taking;
  add(input: RuleInput, typed: Typed): readonly Edit[];
  /** The message that offers Undo, if there is to be one. */
  message?: string;
}

const asLines = (...texts: string[]) => texts.filter(Boolean).join('\n');
const phrasesIn = (stored: string) => (stored ? stored.split('\n') : []);

/** The unsent text of a field that adds items. It outlives the screen, a restart and a failed save. */
export class Draft {
  readonly useState = create<DraftState>(() => ({ typed: null, error: null }));
  readonly plainKey: DraftName;
  /** Texts that have left the field but are not on disk, so that being killed now loses none. */
  private readonly unsaved = new Set<{ text: string }>();
  private savesUnderWay = 0;

  constructor(readonly key: DraftName) {
    this.plainKey = `plainWords:${key}`;
  }

  get text(): string {
    return this.useState.getState().typed ?? getLocalValue(this.key);
  }

  /** Takes the field's new text. */
  type(text: string): void {
    this.clearError();
    this.show(text);
    if (text === '' && getLocalValue(this.plainKey)) setLocalValue(this.plainKey, '');
  }

  /** Puts a text on a line of its own under what is there, unless it is there already. */
  append(text: string): void {
    if (!`\n${this.text}\n`.includes(`\n${text}\n`)) this.type(asLines(this.text.trimEnd(), text));
  }

  /** Leaves a phrase in the title, whatever it looks like. */
  keepAsText(words: string): void {
    setLocalValue(this.plainKey, asLines(getLocalValue(this.plainKey), words));
  }

  readonly clearError = (): void => this.useState.setState({ error: null });

  /** Saves the text. The field is free again at once; Undo or a failure puts the text back. */
  async send({ taking, add, message }: Sending): Promise<void> {
    const userId = currentUserId();
    const plain = getLocalValue(this.plainKey);
    const sent = { text: this.text, taking, plainWords: phrasesIn(plain) };
    this.unsaved.add(sent);
    this.savesUnderWay++;
    this.type('');
    let failed = false;
    try {
      await commit((input) => add(input, sent), {
        undo: message,
        onUndo: () => {
          this.show(asLines(sent.text, this.text));
          if (plain) this.keepAsText(plain);
        },
      });
      this.unsaved.delete(sent);
    } catch (error) {
      failed = true;
      this.useState.setState({ error: saveErrorText(error) });
    }
    this.savesUnderWay--;

    if (currentUserId() !== userId) {
      // Another tab has changed the account. The text stays in the stored draft of its own.
      this.unsaved.delete(sent);
      return this.useState.setState({ typed: null, error: null });
    }
    if (failed && plain) this.keepAsText(plain);
    if (this.savesUnderWay > 0) return this.show(this.text);
    // What is still unsaved after the last save has failed, and comes back in the order typed.
    const text = this.withUnsaved(this.text);
    this.unsaved.clear();
    this.show(text);
  }

  private withUnsaved(text: string) {
    return asLines(...[...this.unsaved].map((entry) => entry.text), text);
  }

  private show(text: string) {
    setLocalValue(this.key, this.withUnsaved(text));
    this.useState.setState({ typed: this.unsaved.size > 0 ? text : null });
  }
}

const drafts = new Map<string, Draft>();

/** The draft that is stored under this key. Fields with one key share it. */
export function draftOf(key: DraftName): Draft {
  const draft = drafts.get(key) ?? new Draft(key);
  drafts.set(key, draft);
  return draft;
}

/** What a draft's field shows. */
export function useDraft(draft: Draft) {
  const stored = useLocalValue(draft.key);
  const plain = useLocalValue(draft.plainKey);
  const { typed, error } = draft.useState();
  const plainWords = useMemo(() => phrasesIn(plain), [plain]);
  return { text: typed ?? stored, error, plainWords };
}

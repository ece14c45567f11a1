import type { TextTarget } from '@gtd/core/editing/typedText';
import { fromJson, getLocalValue, setLocalValue } from '@/stores/shell/localValues';

/** The stored text that a draft grew from, the record that held it, and its version then. */
export interface Origin {
  id: string;
  text: string;
  version: number;
}

/** Words that could not be saved into their record, kept on this device over a restart. */
export interface KeptDraft {
  text: string;
  error: string;
  origin: Origin;
}

const nameOf = ({ id, field }: TextTarget) => `draft:1:${id}:${field}` as const;

export function keptDraft(target: TextTarget): KeptDraft | null {
  return fromJson<KeptDraft>(getLocalValue(nameOf(target)));
}

/** Keeps a field's draft, or with null forgets it. */
export function keepDraft(target: TextTarget, draft: KeptDraft | null): void {
  const name = nameOf(target);
  if (draft || getLocalValue(name)) setLocalValue(name, draft ? JSON.stringify(draft) : '');
}

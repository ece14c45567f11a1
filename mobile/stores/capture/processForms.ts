import { isInInbox } from '@gtd/core/capture/inbox';
import type { ProcessForm } from '@gtd/core/process/proposal';
import { getLive } from '@gtd/core/records/reader';
import { useMemo } from 'react';
import { currentAccount } from '@/stores/account/account';
import { fromJson, getLocalValue, setLocalValue, useLocalValue } from '@/stores/shell/localValues';

// What is picked or typed in Process is kept by item, so that it outlasts Skip, Undo and a restart.
const KEY = 'processForms:1';

const formsIn = (stored: string) => fromJson<Record<string, ProcessForm>>(stored) ?? {};

export const formOf = (id: string): ProcessForm => formsIn(getLocalValue(KEY))[id] ?? {};

export function useProcessForm(id: string): ProcessForm {
  const stored = useLocalValue(KEY);
  return useMemo(() => formsIn(stored)[id] ?? {}, [stored, id]);
}

/** Keeps an item's form, or with null forgets it. Those of items that have left the Inbox go too. */
export function keepForm(id: string, form: ProcessForm | null): void {
  const { records } = currentAccount().engine;
  const stored = getLocalValue(KEY);
  const forms = Object.entries(formsIn(stored)).filter(([other]) => {
    const item = getLive(records, 'item', other);
    return other !== id && item && isInInbox(item);
  });
  if (form) forms.push([id, form]);
  const text = forms.length > 0 ? JSON.stringify(Object.fromEntries(forms)) : '';
  if (text !== stored) setLocalValue(KEY, text);
}

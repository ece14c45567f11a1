import { storedText, type TextTarget } from '@gtd/core/editing/typedText';
import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useRecordValue } from '@/hooks/records/useRecords';
import { FieldDraft, type DraftWriter } from '@/stores/editing/fieldDraft';

/** A record's text field that saves as it is typed. Another device's change never replaces a draft. */
export function useAutosave({ entity, id, field }: TextTarget, ownWrite?: DraftWriter) {
  const write: DraftWriter =
    ownWrite ??
    ((_input, text, basedOn) => [{ op: 'update', entity, id, fields: { [field]: text }, basedOn }]);
  const stored = useRecordValue((records) => storedText(records, { entity, id, field }));
  const draft = useMemo(() => FieldDraft.of({ entity, id, field }), [entity, id, field]);
  const { text, error } = useSyncExternalStore(draft.subscribe, () => draft.snapshot());
  const resume = useEffectEvent(() => draft.resume(write));

  useEffect(() => {
    resume();
    const appState = AppState.addEventListener('change', () => void draft.save());
    return () => {
      appState.remove();
      void draft.abandon();
    };
  }, [draft]);

  return {
    value: text ?? stored,
    error,
    onChangeText: (typed: string, writeThis = write) => draft.type(typed, writeThis),
    onBlur: () => void draft.leave(),
  };
}

/** The props that make a TextField save itself. */
export type AutosavedText = ReturnType<typeof useAutosave>;

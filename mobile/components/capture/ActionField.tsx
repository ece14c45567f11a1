import type { Taking } from '@gtd/core/capture/capture';
import { addActions, type Filing } from '@gtd/core/capture/typedActions';
import type { RuleInput } from '@gtd/core/records/reader';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { draftOf } from '@/stores/capture/drafts';
import type { DraftName } from '@/stores/shell/localValues';
import { countOf } from '@/utils/format';
import LineField from './LineField';

interface ActionFieldProps {
  /** Where the unsent text is kept, so that it outlives the screen. */
  draftKey: DraftName;
  /** Where the actions go. It is asked when they are sent. */
  filing(input: RuleInput): Filing;
  autoFocus?: boolean;
  /** For a list in which a new action may land out of sight: a message then names it. */
  confirms?: boolean;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

/** Adds actions straight to a list, and understands all that the capture field does. */
export default function ActionField(props: ActionFieldProps) {
  const { draftKey, filing, autoFocus, confirms, ref } = props;
  const draft = draftOf(draftKey);

  function send(taking: Taking, count: number) {
    void draft.send({
      taking,
      add: (input, typed) => addActions(input, typed, filing(input)),
      message:
        taking === 'whole' ? (confirms ? 'Added' : undefined) : `Added ${countOf(count, 'action')}`,
    });
  }

  return (
    <LineField ref={ref} label="New action" draft={draft} autoFocus={autoFocus} onSend={send} />
  );
}

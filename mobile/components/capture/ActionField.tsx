import type { Taking } from '@gtd/core/capture/capture';
import { addActions, type Filing } from '@gtd/core/capture/typedActions';
import type { RuleInput } from '@gtd/core/records/reader';
import { draftOf } from '@/stores/capture/drafts';
import { countOf } from '@/utils/format';
import LineField from './LineField';

interface ActionFieldProps {
  /** Where the unsent text is kept, so that it outlives the screen. */
  draftKey: string;
  /** Where the actions go. It is asked when they are sent. */
  filing(input: RuleInput): Filing;
  autoFocus?: boolean;
}

/** Adds actions straight to a list, and understands all that the capture field does. */
export default function ActionField({ draftKey, filing, autoFocus }: ActionFieldProps) {
  const draft = draftOf(draftKey);

  function send(taking: Taking, count: number) {
    void draft.send({
      taking,
      add: (input, typed) => addActions(input, typed, filing(input)),
      message: taking === 'whole' ? undefined : `Added ${countOf(count, 'action')}`,
    });
  }

  return <LineField label="New action" draft={draft} autoFocus={autoFocus} onSend={send} />;
}

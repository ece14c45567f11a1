import { dueDateAfter, priorityAfter, valueAfter } from '@gtd/core/actions/planning';
import type { ActionChoices } from '@gtd/core/process/outcomes';
import type { ProcessForm } from '@gtd/core/process/proposal';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { AfterEnter } from '@/hooks/editing/useTypedValue';
import { useKeys } from '@/hooks/keys/useKeys';
import { useIds } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { messageAt, type Refusal } from '@/stores/editing/refusal';
import { CONTEXTS } from '@/stores/records/queries';
import FormField from '../FormField';
import ContextPicker from '../pickers/ContextPicker';
import DuePicker from '../pickers/DuePicker';
import type { FoldsHandle } from '../pickers/FoldedFields';
import ItemFields from '../pickers/ItemFields';

interface ChoicesFormProps {
  to: 'action' | 'project' | 'waiting';
  choices: ActionChoices;
  picks: ProcessForm['picks'];
  refusal?: Refusal;
  onChange(change: Partial<ActionChoices>): void;
  onSave(): void;
  /** Moves the focus to where the keys of Process work. */
  backToKeys(): void;
}

/**
 * The choices for a next action, a project's first action or something waited for. The usual ones lie
 * open, unless the captured line has answered them. The rest are folded.
 */
export default function ChoicesForm(props: ChoicesFormProps) {
  const { to, choices, picks = {}, refusal, onChange, onSave, backToKeys } = props;
  const { contextId, dueDate, priority } = choices;
  const contexts = useIds(CONTEXTS);
  const today = useToday();
  const newContext = useRef<TextInput>(null);
  const folds = useRef<FoldsHandle>(null);
  // Decided once, so that no field changes its shape under the finger.
  const [asks] = useState({
    context: to !== 'waiting' && (!contextId || 'contextId' in picks),
    due: to !== 'project' && (!dueDate || 'dueDate' in picks),
  });

  // Whoever came into a field by its key goes on with keys after Enter, and those must not be typed.
  const cameByKey = useRef(false);
  const byKey = (enterField: () => void) => () => {
    cameByKey.current = true;
    enterField();
  };
  function afterEnter() {
    if (cameByKey.current) backToKeys();
    cameByKey.current = false;
  }

  const unfold = (label: string) => byKey(() => folds.current?.unfold(label));
  useKeys({
    c: () => onChange({ contextId: valueAfter(contexts, contextId) }),
    t: () => onChange({ dueDate: dueDateAfter(dueDate, today) }),
    i: () => onChange({ priority: priorityAfter(priority) }),
    a: asks.context ? byKey(() => newContext.current?.focus()) : unfold('Context'),
    p: unfold('Project'),
    b: unfold('Start date'),
    r: unfold('Repeat'),
    m: unfold('Reminder'),
  });

  const forActions = { optional: to !== 'action' };
  return (
    <AfterEnter value={afterEnter}>
      {asks.context && (
        <FormField label="Context">
          <ContextPicker
            ref={newContext}
            value={contextId}
            onChange={(id) => onChange({ contextId: id })}
            onSubmit={onSave}
          />
        </FormField>
      )}
      {asks.due && (
        <FormField
          label={to === 'waiting' ? 'Follow-up date' : 'Due date'}
          error={messageAt(refusal, 'dueDate')}
        >
          <DuePicker brief value={dueDate} onChange={(date) => onChange({ dueDate: date })} />
        </FormField>
      )}
      <ItemFields
        ref={folds}
        value={choices}
        refusal={refusal}
        onChange={onChange}
        onSubmit={onSave}
        adjust={{
          contextId: asks.context ? null : { optional: to === 'waiting' },
          dueDate: asks.due ? null : { optional: to === 'project' },
          // "Project" is also an outcome's button.
          projectId: to === 'project' ? null : { unsetName: 'Project: none' },
          startDate: forActions,
          priority: forActions,
          repeatRule: forActions,
          reminderAt: forActions,
        }}
      />
    </AfterEnter>
  );
}

import { quickDueDates } from '@gtd/core/process/suggestions';
import { PRIORITY_NAMES } from '@gtd/core/words';
import { useImperativeHandle, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useKeys } from '@/hooks/keys/useKeys';
import { useIds } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { CONTEXTS } from '@/stores/records/queries';
import { messageAt } from '@/stores/editing/refusal';
import ContextPicker from '../pickers/ContextPicker';
import DuePicker from '../pickers/DuePicker';
import PriorityPicker from '../pickers/PriorityPicker';
import ProjectPicker from '../pickers/ProjectPicker';
import type { FormProps } from './formProps';

/** The value after this one, and none after the last. */
const after = (values: readonly string[], value: string | null) =>
  values[value === null ? 0 : values.indexOf(value) + 1] ?? null;

/** The choices for a next action. They start from what the item already has. */
export default function ActionForm({ item, form, onChange, onSave, ref }: FormProps) {
  const { contextId, projectId, dueDate, priority } = { ...item, ...form };
  const contexts = useIds(CONTEXTS);
  const dates = quickDueDates(useToday()).map(({ date }) => date);
  const context = useRef<TextInput>(null);
  const project = useRef<TextInput>(null);

  useKeys({
    c: () => onChange({ contextId: after(contexts, contextId) }),
    t: () => onChange({ dueDate: after(dates, dueDate) }),
    i: () => onChange({ priority: (priority + 1) % PRIORITY_NAMES.length }),
    a: () => context.current?.focus(),
    p: () => project.current?.focus(),
  });

  useImperativeHandle(ref, () => ({
    outcome: () => ({ to: 'action', choices: { contextId, projectId, dueDate, priority } }),
  }));

  return (
    <>
      <ContextPicker
        ref={context}
        value={contextId}
        onChange={(id) => onChange({ contextId: id })}
        onSubmit={onSave}
      />
      <DuePicker
        value={dueDate}
        error={messageAt(form.refusal, 'dueDate')}
        onChange={(date) => onChange({ dueDate: date })}
      />
      <PriorityPicker value={priority} onChange={(level) => onChange({ priority: level })} />
      <ProjectPicker
        ref={project}
        value={projectId}
        onChange={(id) => onChange({ projectId: id })}
        onSubmit={onSave}
      />
    </>
  );
}

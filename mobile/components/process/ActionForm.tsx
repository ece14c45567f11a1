import { quickDueDates } from '@gtd/core/process/suggestions';
import { PRIORITY_NAMES } from '@gtd/core/words';
import { useImperativeHandle, useRef } from 'react';
import { useKeys } from '@/hooks/keys/useKeys';
import type { PickerHandle } from '@/hooks/editing/useNameField';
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
export default function ActionForm({ item, form, onChange, ref }: FormProps) {
  const { contextId, projectId, dueDate, priority } = { ...item, ...form };
  const contexts = useIds(CONTEXTS);
  const dates = quickDueDates(useToday()).map(({ date }) => date);
  const context = useRef<PickerHandle>(null);
  const project = useRef<PickerHandle>(null);

  useKeys({
    c: () => onChange({ contextId: after(contexts, contextId) }),
    t: () => onChange({ dueDate: after(dates, dueDate) }),
    i: () => onChange({ priority: (priority + 1) % PRIORITY_NAMES.length }),
    a: () => context.current?.focus(),
    p: () => project.current?.focus(),
  });

  useImperativeHandle(ref, () => ({
    async outcome() {
      const contextId = await context.current?.settle();
      const projectId = await project.current?.settle();
      if (contextId === undefined || projectId === undefined) return undefined;
      return { to: 'action', choices: { contextId, projectId, dueDate, priority } };
    },
  }));

  return (
    <>
      <ContextPicker
        ref={context}
        value={contextId}
        onChange={(id) => onChange({ contextId: id })}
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
      />
    </>
  );
}

import { useImperativeHandle } from 'react';
import ContextPicker from '../pickers/ContextPicker';
import TextField from '../TextField';
import type { FormProps } from './formProps';

/** Asks for a new project's first action, so that it does not start stalled. */
export default function ProjectForm({ item, form, onChange, onSave, ref }: FormProps) {
  const { firstAction = '', contextId = item.contextId } = form;
  useImperativeHandle(ref, () => ({ outcome: () => ({ to: 'project', firstAction, contextId }) }));

  return (
    <>
      <TextField
        label="First action"
        placeholder="What is the very next step?"
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        value={firstAction}
        onChangeText={(text) => onChange({ firstAction: text })}
        onSubmitEditing={onSave}
      />
      <ContextPicker
        value={contextId}
        onChange={(id) => onChange({ contextId: id })}
        onSubmit={onSave}
      />
    </>
  );
}

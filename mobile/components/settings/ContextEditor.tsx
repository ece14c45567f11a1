import { deleteContext, recolorContext, renameContext } from '@gtd/core/contexts/edits';
import { CONTEXT_COLORS } from '@gtd/core/contexts/palette';
import { useEffect } from 'react';
import { useEditedRecord } from '@/hooks/editing/useEditedRecord';
import { useSubmit } from '@/hooks/editing/useSubmit';
import { unlessDeleted } from '@/stores/editing/editedRecord';
import { act } from '@/stores/editing/edits';
import { dropValues } from '@/stores/editing/typedValue';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import ElsewhereNote from '../ElsewhereNote';
import FormField from '../FormField';
import NameField from '../NameField';
import NoticeMark from '../notices/NoticeMark';
import Panel from '../Panel';
import Sheet from '../Sheet';

interface ContextEditorProps {
  id: string;
  onClose(): void;
}

/** A context's name and colour. */
export default function ContextEditor({ id, onClose }: ContextEditorProps) {
  const { record: context, elsewhere } = useEditedRecord('context', id);
  const done = useSubmit(onClose);
  useEffect(() => {
    if (!context) onClose();
  });
  if (!context) return null;
  const { name, color } = context;

  function remove() {
    dropValues();
    onClose();
    void act(() => deleteContext(id), { undo: `Deleted ${name}` });
  }

  const buttons = (
    <>
      {elsewhere && <ElsewhereNote entity="context" id={id} happened={elsewhere} />}
      <ButtonRow>
        {!context.deleted && <Button label="Delete" hue="red" onPress={remove} />}
        <Button label="Done" look="filled" onPress={done} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet label="Edit context" onClose={onClose}>
      <Panel title="Edit context" onClose={onClose} footer={buttons}>
        <NoticeMark entity="context" id={id} />
        <NameField
          entity="context"
          id={id}
          rename={(input, typed) => renameContext(input, id, typed)}
        />
        <FormField label="Colour">
          <ChipRow>
            {CONTEXT_COLORS.map((choice) => (
              <Chip
                key={choice.value}
                label={choice.name}
                dot={choice.value}
                selected={choice.value === color}
                onPress={() =>
                  void act(unlessDeleted('context', id, () => recolorContext(id, choice.value)))
                }
              />
            ))}
          </ChipRow>
        </FormField>
        <AppText variant="small" color="secondary">
          Deleting a context keeps its actions. They move to “No context”.
        </AppText>
      </Panel>
    </Sheet>
  );
}

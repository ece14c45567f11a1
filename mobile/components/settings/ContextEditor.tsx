import { deleteContext, recolorContext, renameContext } from '@gtd/core/contexts/edits';
import { CONTEXT_COLORS } from '@gtd/core/contexts/palette';
import type { Context } from '@gtd/core/records/types';
import { act } from '@/stores/editing/edits';
import type { DraftWriter } from '@/stores/editing/fieldDraft';
import AppText from '../AppText';
import AutosaveField from '../AutosaveField';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../FormField';
import NoticeMark from '../notices/NoticeMark';
import Panel from '../Panel';
import Sheet from '../Sheet';

interface ContextEditorProps {
  context: Context;
  onClose(): void;
}

/** A context's name and colour, saved as they change. */
export default function ContextEditor({ context, onClose }: ContextEditorProps) {
  const { id, name, color } = context;
  const rename: DraftWriter = (input, typed, basedOn) =>
    renameContext(input, id, typed).map((edit) => ({ ...edit, basedOn }));

  function remove() {
    onClose();
    void act(() => deleteContext(id), { undo: `Deleted ${name}` });
  }

  const buttons = (
    <ButtonRow>
      <Button label="Delete" hue="red" onPress={remove} />
      <Button label="Done" look="filled" onPress={onClose} />
    </ButtonRow>
  );

  return (
    <Sheet label="Edit context" onClose={onClose}>
      <Panel title="Edit context" onClose={onClose} footer={buttons}>
        <NoticeMark entity="context" id={id} />
        <AutosaveField label="Name" entity="context" id={id} field="name" write={rename} />
        <FormField label="Colour">
          <ChipRow>
            {CONTEXT_COLORS.map((choice) => (
              <Chip
                key={choice.value}
                label={choice.name}
                dot={choice.value}
                selected={choice.value === color}
                onPress={() => void act(() => recolorContext(id, choice.value))}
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

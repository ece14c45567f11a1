import { projectCalled } from '@gtd/core/process/namedChoice';
import { matching } from '@gtd/core/process/suggestions';
import { fold } from '@gtd/core/search/fold';
import { useNameField, type RecordPickerProps } from '@/hooks/editing/useNameField';
import { useList, useRecord } from '@/hooks/records/useRecords';
import { UNFINISHED_PROJECTS } from '@/stores/records/queries';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../FormField';
import TextField from '../TextField';

const SUGGESTED = 3;
const FOUND = 6;

/** Chooses among the latest projects or those found by typing. Enter takes the first, or makes one. */
export default function ProjectPicker(props: RecordPickerProps) {
  const projects = useList(UNFINISHED_PROJECTS);
  const chosen = useRecord('project', props.value);
  const find = (typed: string) => matching(projects, ({ name }) => name, typed);
  const { text, fieldProps, choose, enter } = useNameField(props, (input, name) => {
    const [first] = name.trim() ? find(name) : [];
    return first ? { id: first.id, edits: [] } : projectCalled(input, name);
  });

  const typed = text.trim();
  const shown = typed ? find(typed).slice(0, FOUND) : projects.slice(0, SUGGESTED);
  if (chosen && !typed && !shown.includes(chosen)) shown.unshift(chosen);
  const isNew = typed !== '' && fold(shown[0]?.name ?? '') !== fold(typed);

  return (
    <FormField label="Project">
      <TextField
        {...fieldProps}
        label="Find or add a project"
        placeholder="Find or add a project"
        onSubmitEditing={() => void enter()}
      />
      <ChipRow>
        {shown.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon="folder-o"
            selected={id === props.value}
            onPress={() => choose(id === props.value && !typed ? null : id)}
          />
        ))}
        {isNew && (
          <Chip
            icon="plus"
            label={`New project “${typed}”`}
            onPress={() => void enter(projectCalled)}
          />
        )}
      </ChipRow>
    </FormField>
  );
}

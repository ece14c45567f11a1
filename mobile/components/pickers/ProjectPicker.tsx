import { projectCalled } from '@gtd/core/process/namedChoice';
import { View } from 'react-native';
import { useNameField, type RecordPickerProps } from '@/hooks/editing/useNameField';
import { useList, useRecord } from '@/hooks/records/useRecords';
import { UNFINISHED_PROJECTS } from '@/stores/records/queries';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../FormField';
import TextField from '../TextField';

const SUGGESTED = 4;
const FOUND = 6;

/** Chooses among the latest projects or those found by typing, or makes one. */
export default function ProjectPicker(props: RecordPickerProps) {
  const projects = useList(UNFINISHED_PROJECTS);
  const chosen = useRecord('project', props.value);
  const { name, offered, exact, area, fieldProps, toggle, addNew } = useNameField(props, {
    label: 'Project',
    options: projects,
    make: projectCalled,
  });

  const shown = name ? offered.slice(0, FOUND) : projects.slice(0, SUGGESTED);
  if (chosen && !name && !shown.includes(chosen)) shown.unshift(chosen);

  return (
    <View {...area}>
      <FormField>
        <TextField
          {...fieldProps}
          label="Find or add a project"
          placeholder="Find or add a project"
        />
        <ChipRow>
          {shown.map((project) => (
            <Chip
              key={project.id}
              label={project.name}
              icon="folder-o"
              selected={project.id === props.value}
              onPress={() => toggle(project.id)}
            />
          ))}
          {name && !exact ? (
            <Chip icon="plus" label={`New project “${name}”`} onPress={addNew} />
          ) : null}
        </ChipRow>
      </FormField>
    </View>
  );
}

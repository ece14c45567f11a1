import { finishProject } from '@gtd/core/projects/finishProject';
import { updateRecord, type Patch } from '@gtd/core/records/edits';
import type { Project } from '@gtd/core/records/types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { trashEdited, unlessDeleted } from '@/stores/editing/editedRecord';
import { act } from '@/stores/editing/edits';
import AppText from '../AppText';
import AutosaveField from '../AutosaveField';
import ChoiceChips from '../ChoiceChips';
import IconButton from '../IconButton';
import NameField from '../NameField';
import Links from '../notes/Links';
import NotesField from '../notes/NotesField';
import NoticeMark from '../notices/NoticeMark';
import Toggle from '../Toggle';
import FinishQuestion from './FinishQuestion';
import { PROJECT_STATUSES } from './statuses';

interface ProjectFieldsProps {
  project: Project;
  openActions: number;
}

const IN_TURNS = 'One action at a time';

/** A project's own fields. They save as you go. */
export default function ProjectFields({ project, openActions }: ProjectFieldsProps) {
  const { id, oneAtATime } = project;
  const [asking, setAsking] = useState(false);
  const target = { entity: 'project', id } as const;
  const update = (patch: Patch<'project'>) => [updateRecord('project', id, patch)];
  const choose = (patch: Patch<'project'>) =>
    void act(unlessDeleted('project', id, () => update(patch)));

  function setStatus(status: Project['status']) {
    if (status === project.status) return;
    if (status === 'done' && openActions > 0) setAsking(true);
    else choose({ status });
  }

  return (
    <View style={styles.fields}>
      <View>
        <NoticeMark {...target} />
        <NameField {...target} rename={(_input, name) => update({ name })} />
        <NotesField {...target} />
        <Links texts={[project.name, project.outcome, project.notes]} />
      </View>
      <AutosaveField
        {...target}
        field="outcome"
        label="Outcome"
        placeholder="What is true once this is done?"
        multiline
        style={styles.brief}
      />
      <View style={styles.status}>
        <View style={styles.words}>
          <ChoiceChips
            label="Status"
            choices={PROJECT_STATUSES}
            value={project.status}
            onChange={setStatus}
          />
        </View>
        {!project.deleted && (
          <IconButton
            icon="trash-o"
            label="Delete"
            color="redText"
            size={20}
            onPress={() => trashEdited(target)}
          />
        )}
      </View>
      <View style={styles.switch}>
        <View style={styles.words}>
          <AppText variant="row">{IN_TURNS}</AppText>
          <AppText variant="small" color="secondary">
            Next Actions shows only the first
          </AppText>
        </View>
        <Toggle
          label={IN_TURNS}
          on={oneAtATime}
          onPress={() => choose({ oneAtATime: !oneAtATime })}
        />
      </View>
      {asking && (
        <FinishQuestion
          openActions={openActions}
          onClose={() => setAsking(false)}
          onAnswer={(leftovers) =>
            void act(
              unlessDeleted('project', id, (input) => finishProject(input, id, leftovers)),
              { undo: 'Finished' },
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12, marginBottom: 8 },
  brief: { minHeight: 44 },
  status: { flexDirection: 'row', alignItems: 'flex-end' },
  switch: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});

import { isStalled, partKey } from '@gtd/core/projects/projects';
import { updateRecord, type Patch } from '@gtd/core/records/edits';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditedRecord } from '@/hooks/editing/useEditedRecord';
import { useIds } from '@/hooks/records/useRecords';
import { useWide } from '@/hooks/shell/useWide';
import { closeDetail } from '@/stores/shell/detail';
import { trashEdited, unlessDeleted } from '@/stores/editing/editedRecord';
import { act } from '@/stores/editing/edits';
import { PROJECT_PARTS } from '@/stores/records/queries';
import ItemRow from '../actions/ItemRow';
import AutosaveField from '../AutosaveField';
import Button from '../Button';
import ActionField from '../capture/ActionField';
import ChoiceChips from '../ChoiceChips';
import ElsewhereNote from '../ElsewhereNote';
import GroupHeader from '../GroupHeader';
import GoneDetail from '../lists/GoneDetail';
import NameField from '../NameField';
import Links from '../notes/Links';
import NotesField from '../notes/NotesField';
import NoticeMark from '../notices/NoticeMark';
import Panel from '../Panel';
import RecordList from '../RecordList';
import { PROJECT_STATUSES } from './statuses';

interface ProjectDetailProps {
  id: string;
}

/** A project's name, outcome, actions, notes and status. It saves as you go. */
export default function ProjectDetail({ id }: ProjectDetailProps) {
  const { record: project, elsewhere } = useEditedRecord('project', id);
  const actions = useIds(PROJECT_PARTS, partKey(id, 'actions'));
  const others = useIds(PROJECT_PARTS, partKey(id, 'others'));
  const closed = useIds(PROJECT_PARTS, partKey(id, 'closed'));
  const wide = useWide();
  const [showsClosed, setShowsClosed] = useState(false);
  const rows = useMemo(
    () => [
      ...actions,
      ...(others.length > 0 ? ['others', ...others] : []),
      ...(closed.length > 0 ? ['closed', ...(showsClosed ? closed : [])] : []),
    ],
    [actions, others, closed, showsClosed],
  );
  if (!project) return <GoneDetail entity="project" id={id} />;

  function renderRow({ item }: { item: string }) {
    if (item === 'others') return <GroupHeader title="Other items" count={others.length} />;
    if (item !== 'closed') return <ItemRow id={item} hideProject />;
    return (
      <GroupHeader
        title="Done"
        count={closed.length}
        collapsed={!showsClosed}
        onToggle={() => setShowsClosed(!showsClosed)}
      />
    );
  }

  const target = { entity: 'project', id } as const;
  const update = (patch: Patch<'project'>) => [updateRecord('project', id, patch)];
  const header = (
    <View style={styles.header}>
      <NoticeMark {...target} />
      <NameField {...target} rename={(_input, name) => update({ name })} />
      <AutosaveField
        {...target}
        field="outcome"
        label="Outcome"
        placeholder="What will be true when this is finished?"
        multiline
        style={styles.outcome}
      />
      <View>
        <GroupHeader title="Actions" count={actions.length} />
        <ActionField
          autoFocus={wide && isStalled(project, actions.length)}
          draftKey={`newAction:${id}`}
          filing={() => ({ given: { projectId: id } })}
        />
      </View>
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <NotesField {...target} />
      <Links texts={[project.name, project.outcome, project.notes]} />
      <ChoiceChips
        label="Status"
        choices={PROJECT_STATUSES}
        value={project.status}
        onChange={(status) => void act(unlessDeleted('project', id, () => update({ status })))}
      />
      {!project.deleted && (
        <Button label="Delete" hue="red" icon="trash-o" onPress={() => trashEdited(target)} />
      )}
    </View>
  );

  return (
    <Panel
      title="Project"
      onClose={closeDetail}
      footer={elsewhere && <ElsewhereNote {...target} happened={elsewhere} />}
      scrollsItself
    >
      <RecordList
        ids={rows}
        renderRow={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { padding: 16, paddingTop: 4 },
  header: { gap: 16, marginBottom: 8 },
  outcome: { minHeight: 68 },
  footer: { gap: 16, marginTop: 8 },
});

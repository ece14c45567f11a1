import { isStalled, partKey } from '@gtd/core/projects/projects';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEditedRecord } from '@/hooks/editing/useEditedRecord';
import { useIds } from '@/hooks/records/useRecords';
import { useWide } from '@/hooks/shell/useWide';
import { IN_PROJECT, movePast } from '@/stores/actions/nextActions';
import { closeDetail } from '@/stores/shell/detail';
import { PROJECT_PARTS } from '@/stores/records/queries';
import DraggableAction from '../actions/DraggableAction';
import ItemRow from '../actions/ItemRow';
import Button from '../Button';
import ActionField from '../capture/ActionField';
import type { DragState } from '../drag/dragging';
import DragList from '../drag/DragList';
import ElsewhereNote from '../ElsewhereNote';
import GroupHeader from '../GroupHeader';
import type { ListHandle } from '../light/VirtualList';
import GoneDetail from '../lists/GoneDetail';
import Panel from '../Panel';
import ProjectFields from './ProjectFields';
import { useShowLast } from './useShowLast';

interface ProjectDetailProps {
  id: string;
}

/** How far the list scrolls before the project's name and outcome are gone. */
const FIELDS_GONE_AT = 160;

/** A line is `<part> <id>` for a row, or `<part>#<count>` for a part's header. */
const readLine = (line: string) => line.split(/[ #]/) as [part: string, rest: string];
const isAction = (line: string) => line.startsWith('actions ');
const linesOf = (part: string, ids: readonly string[], shown = true) => [
  ...(ids.length > 0 ? [`${part}#${ids.length}`] : []),
  ...(shown ? ids.map((id) => `${part} ${id}`) : []),
];

function drop(line: string, passed: string[], landing: string) {
  movePast(IN_PROJECT, readLine(line)[1], new Set(passed.map((other) => readLine(other)[1])));
  return isAction(landing);
}

/** A project's fields over its items. The field for a new action stays in view below them. */
export default function ProjectDetail({ id }: ProjectDetailProps) {
  const { record: project, elsewhere } = useEditedRecord('project', id);
  const actions = useIds(PROJECT_PARTS, partKey(id, 'actions'));
  const others = useIds(PROJECT_PARTS, partKey(id, 'others'));
  const closed = useIds(PROJECT_PARTS, partKey(id, 'closed'));
  const wide = useWide();
  const [showsClosed, setShowsClosed] = useState(false);
  const lines = useMemo(
    () => [
      ...linesOf('actions', actions),
      ...linesOf('others', others),
      ...linesOf('closed', closed, showsClosed),
    ],
    [actions, others, closed, showsClosed],
  );

  const renderLine = useCallback(
    (line: string, drag: DragState) => {
      const [part, rest] = readLine(line);
      if (isAction(line)) {
        return <DraggableAction id={rest} order={IN_PROJECT} hideProject {...drag} />;
      }
      if (!line.includes('#')) return <ItemRow id={rest} hideProject />;
      if (part !== 'closed') {
        const title = part === 'actions' ? 'Actions' : 'Other items';
        return <GroupHeader title={title} count={Number(rest)} />;
      }
      return (
        <GroupHeader
          title="Done"
          count={Number(rest)}
          collapsed={!showsClosed}
          onToggle={() => setShowsClosed(!showsClosed)}
        />
      );
    },
    [showsClosed],
  );

  const list = useRef<ListHandle>(null);
  const newAction = useShowLast(list, lines, isAction);
  const [fieldsOutOfView, setFieldsOutOfView] = useState(false);

  if (!project) return <GoneDetail entity="project" id={id} />;

  const target = { entity: 'project', id } as const;
  function filing() {
    newAction.expect();
    return { given: { projectId: id } };
  }

  return (
    <Panel
      title="Project"
      onClose={closeDetail}
      accessory={
        fieldsOutOfView && (
          <Button
            look="plain"
            icon="arrow-up"
            label="Details"
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        )
      }
      footer={
        <>
          {elsewhere && <ElsewhereNote {...target} happened={elsewhere} />}
          <ActionField
            autoFocus={wide && isStalled(project, actions.length)}
            draftKey={`newAction:${id}`}
            filing={filing}
          />
        </>
      }
      scrollsItself
    >
      <DragList
        ref={list}
        lines={lines}
        header={<ProjectFields project={project} openActions={actions.length} />}
        renderLine={renderLine}
        onDrop={drop}
        onScrollToIndexFailed={newAction.onScrollToIndexFailed}
        onScrollOffsetChange={(offset) => setFieldsOutOfView(offset > FIELDS_GONE_AT)}
        contentContainerStyle={styles.content}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { padding: 16, paddingTop: 4 },
});

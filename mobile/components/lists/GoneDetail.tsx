import { titleOf } from '@gtd/core/lists/entries';
import { whole } from '@gtd/core/records/reader';
import { useRecordValue } from '@/hooks/records/useRecords';
import { closeDetail, type Detail } from '@/stores/shell/detail';
import { restoreFromTrash } from '@/stores/lists/trash';
import AppText from '../AppText';
import Button from '../Button';
import EmptyState from '../EmptyState';
import NoticeMark from '../notices/NoticeMark';
import Panel from '../Panel';

/** Stands in for the detail of a record that is in the Trash, or that this device does not have. */
export default function GoneDetail({ entity, id }: Detail) {
  const record = useRecordValue((records) => whole<typeof entity>(records.get(entity, id)));
  if (!record) {
    return (
      <Panel title="Not found" onClose={closeDetail}>
        <EmptyState
          icon="question-circle-o"
          title={`This ${entity} is not here`}
          hint="It was erased, or has not reached this device yet."
        />
      </Panel>
    );
  }
  return (
    <Panel
      title="In the Trash"
      onClose={closeDetail}
      footer={<Button label="Restore" look="filled" onPress={() => restoreFromTrash(entity, id)} />}
    >
      <NoticeMark entity={entity} id={id} />
      <AppText variant="strong" selectable>
        {titleOf(record)}
      </AppText>
      {record.notes ? (
        <AppText color="secondary" selectable>
          {record.notes}
        </AppText>
      ) : null}
    </Panel>
  );
}

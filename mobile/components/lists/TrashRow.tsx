import { titleOf, type Entry } from '@gtd/core/lists/entries';
import { daysLeftInTrash } from '@gtd/core/lists/trash';
import { memo } from 'react';
import { useNow } from '@/hooks/shell/useToday';
import { openDetail, useIsOpen } from '@/stores/shell/detail';
import { restoreFromTrash } from '@/stores/lists/trash';
import { countOf } from '@/utils/format';
import Button from '../Button';
import Fact from '../Fact';
import ListRow from '../ListRow';
import NoticeMark from '../notices/NoticeMark';
import { homeOf } from './homeOf';

/** A deleted record: where it came from, how long it stays, and Restore. */
export default memo(function TrashRow(entry: Entry) {
  const { entity, record } = entry;
  const title = titleOf(record);
  const daysLeft = daysLeftInTrash(record, useNow());
  const label = record.deleted ? 'Restore' : 'Restored';
  return (
    <ListRow
      id={record.id}
      title={title}
      selected={useIsOpen(record.id)}
      onPress={() => openDetail(entity, record.id)}
      below={<NoticeMark entity={entity} id={record.id} flush />}
      meta={
        <>
          <Fact {...homeOf(entry)} />
          {record.deleted && <Fact text={`${countOf(daysLeft, 'day')} left`} />}
        </>
      }
      trailing={
        <Button
          label={label}
          aria-label={`${label} ${title}`}
          hue={record.deleted ? 'accent' : 'green'}
          look="plain"
          onPress={() => record.deleted && restoreFromTrash(entity, record.id)}
        />
      }
    />
  );
});

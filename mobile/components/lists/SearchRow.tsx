import { titleOf, type Entry } from '@gtd/core/lists/entries';
import { memo } from 'react';
import { useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { openDetail, useIsOpen } from '@/stores/shell/detail';
import { formatMoment, previewOf } from '@/utils/format';
import Fact from '../Fact';
import ListRow from '../ListRow';
import NoticeMark from '../notices/NoticeMark';
import { homeOf } from './homeOf';

/** A search result: what it is called, where it lives, and how its notes begin. */
export default memo(function SearchRow(entry: Entry) {
  const { entity, record } = entry;
  const zone = useZone();
  const today = useToday();
  const preview = previewOf(record.notes);
  return (
    <ListRow
      id={record.id}
      title={titleOf(record)}
      selected={useIsOpen(record.id)}
      finished={'status' in record && record.status === 'done'}
      onPress={() => openDetail(entity, record.id)}
      below={<NoticeMark entity={entity} id={record.id} flush />}
      meta={
        <>
          <Fact {...homeOf(entry)} />
          {'startsAt' in record && <Fact text={formatMoment(record.startsAt, zone, today)} />}
          {preview ? <Fact icon="align-left" text={preview} /> : null}
        </>
      }
    />
  );
});

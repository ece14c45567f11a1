import { NOTICE_WORDS } from '@gtd/core/notices/describe';
import type { Entity } from '@gtd/core/records/types';
import { StyleSheet } from 'react-native';
import { useIds } from '@/hooks/records/useRecords';
import { noticeGroup, NOTICES_BY_RECORD } from '@/stores/sync/notices';
import AppText from '../AppText';
import Icon from '../Icon';
import NoticeOpener from './NoticeOpener';

interface NoticeMarkProps {
  entity: Entity;
  id: string;
  /** Runs from edge to edge, as the foot of a row. */
  flush?: boolean;
}

/** Marks a record on which something lost a conflict, and opens the comparison. Otherwise nothing. */
export default function NoticeMark({ entity, id, flush }: NoticeMarkProps) {
  const ids = useIds(NOTICES_BY_RECORD, noticeGroup(entity, id));
  if (ids.length === 0) return null;
  return (
    <NoticeOpener
      ids={ids}
      label={NOTICE_WORDS}
      tinted
      style={[styles.mark, !flush && styles.boxed]}
    >
      <Icon name="exchange" size={14} color="amberText" />
      <AppText variant="label" color="amberText" style={styles.words}>
        {NOTICE_WORDS}
      </AppText>
      <Icon name="chevron-right" size={12} color="amberText" />
    </NoticeOpener>
  );
}

const styles = StyleSheet.create({
  mark: { paddingHorizontal: 14, gap: 8 },
  boxed: { borderRadius: 8 },
  words: { flex: 1 },
});

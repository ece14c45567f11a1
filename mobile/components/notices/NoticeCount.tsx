import { StyleSheet } from 'react-native';
import { useIds } from '@/hooks/records/useRecords';
import { ALL_NOTICES } from '@/stores/sync/notices';
import { countOf } from '@/utils/format';
import { SIZES } from '@/utils/theme';
import Fact from '../Fact';
import NoticeOpener from './NoticeOpener';

/** The count of notices, which opens them all: a deleted record has no row to mark. */
export default function NoticeCount() {
  const ids = useIds(ALL_NOTICES);
  if (ids.length === 0) return null;
  return (
    <NoticeOpener ids={ids} label={countOf(ids.length, 'notice')} style={styles.count}>
      <Fact icon="exchange" hue="amber" text={ids.length.toLocaleString()} />
    </NoticeOpener>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: SIZES.touch, justifyContent: 'center', borderRadius: 8 },
});

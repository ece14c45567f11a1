import { NO_CONTEXT } from '@gtd/core/actions/nextActions';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useList } from '@/hooks/records/useRecords';
import { useWide } from '@/hooks/shell/useWide';
import { setGroupFilter } from '@/stores/actions/nextActionsView';
import { CONTEXTS } from '@/stores/records/queries';
import Chip from '../Chip';
import ChipRow from '../ChipRow';

interface ContextFilterProps {
  /** A group's key, or '' for all. */
  selected: string;
}

/** Pills that narrow Next Actions to one context. They wrap on the desktop, and scroll on a phone. */
export default memo(function ContextFilter({ selected }: ContextFilterProps) {
  const contexts = useList(CONTEXTS);
  const wide = useWide();
  const pill = (key: string, label: string, dot?: string) => (
    <Chip
      key={key}
      label={label}
      dot={dot}
      selected={key === selected}
      onPress={() => setGroupFilter(key)}
    />
  );
  const pills = [
    pill('', 'All'),
    ...contexts.map(({ id, name, color }) => pill(id, name, color)),
    pill(NO_CONTEXT, 'No context'),
  ];

  return wide ? (
    <ChipRow>{pills}</ChipRow>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {pills}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -16 },
  pills: { paddingHorizontal: 16, gap: 8 },
});

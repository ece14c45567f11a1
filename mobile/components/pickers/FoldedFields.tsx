import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import type { Fold, Visit } from './fold';
import FoldRow from './FoldRow';
import FoldTab from './FoldTab';

export interface FoldsHandle {
  /** Unfolds the field of this label for a key, and puts the focus in it. */
  unfold(label: string): void;
}

interface FoldedFieldsProps {
  folds: readonly Fold[];
  ref?: Ref<FoldsHandle>;
}

/** The fields that are set, as rows of one card, and under it a small button for each of the rest. */
export default function FoldedFields({ folds, ref }: FoldedFieldsProps) {
  const { border } = useColors();
  const [open, setOpen] = useState<readonly string[]>([]);
  const [visit, setVisit] = useState<Visit | null>(null);

  function turn(to: Visit, unfolded: boolean) {
    setOpen((labels) => [...labels.filter((l) => l !== to.label), ...(unfolded ? [to.label] : [])]);
    setVisit(to);
  }
  useImperativeHandle(ref, () => ({ unfold: (label) => turn({ label, byKey: true }, true) }));

  const isRow = ({ label, value }: Fold) => value !== null || open.includes(label);
  const rows = folds.filter(isRow);
  const tabs = folds.filter((fold) => !isRow(fold) && !fold.optional);
  if (rows.length + tabs.length === 0) return null;
  const propsOf = (fold: Fold) => ({
    fold,
    visit: visit?.label === fold.label ? visit : null,
    onVisited: () => setVisit(null),
    onPress: () => turn({ label: fold.label }, !open.includes(fold.label)),
  });

  return (
    <View style={styles.folds}>
      {rows.length > 0 && (
        <View style={[styles.card, { borderColor: border }]}>
          {rows.map((fold) => (
            <FoldRow key={fold.label} open={open.includes(fold.label)} {...propsOf(fold)} />
          ))}
        </View>
      )}
      {tabs.length > 0 && (
        <View style={styles.tabs}>
          {tabs.map((fold) => (
            <FoldTab key={fold.label} {...propsOf(fold)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  folds: { gap: 8 },
  card: { borderRadius: 12, borderWidth: 1, overflow: 'hidden' },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

import type { Taking } from '@gtd/core/capture/capture';
import { StyleSheet, View } from 'react-native';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

interface ListChoiceProps {
  open: number;
  ticked: number;
  onChoose(taking: Taking, count: number): void;
}

/** The ways to add several lines. Those that were ticked already are added only if asked for. */
export default function ListChoice({ open, ticked, onChoose }: ListChoiceProps) {
  return (
    <View style={styles.choice}>
      <ButtonRow>
        {open > 0 && (
          <Button
            look="filled"
            label={`Add ${countOf(open, 'item')}`}
            onPress={() => onChoose('openLines', open)}
          />
        )}
        <Button label="Add as one item" onPress={() => onChoose('whole', 1)} />
      </ButtonRow>
      {ticked > 0 && (
        <View style={styles.ticked}>
          <AppText variant="small" color="secondary" style={styles.note}>
            Leaves out {countOf(ticked, 'ticked line')}.
          </AppText>
          <Button
            look="plain"
            label="Add ticked too"
            onPress={() => onChoose('allLines', open + ticked)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingTop: 8 },
  ticked: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  note: { flex: 1 },
});

import { compareNotice, describeNotice } from '@gtd/core/notices/describe';
import {
  canKeepBoth,
  effectOfTheOther,
  keepBoth,
  keepThis,
  takeTheOther,
} from '@gtd/core/notices/resolve';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useNotice } from '@/hooks/sync/useNotice';
import { useWording } from '@/hooks/sync/useWording';
import { act } from '@/stores/editing/edits';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Icon from '../Icon';
import SideBySide from './SideBySide';

interface NoticeCardProps {
  conflictId: string;
  /** Sets it off from a notice above. */
  ruled: boolean;
}

/** One notice: which record, what differs, and the choice. Each button stands under its side. */
export default function NoticeCard({ conflictId, ruled }: NoticeCardProps) {
  const borderColor = useColors().border;
  const wording = useWording();
  const notice = useNotice(conflictId);
  const [height, setHeight] = useState(0);
  const frame = [styles.card, ruled && styles.ruled, { borderColor }];

  // It keeps its place, or a double tap would answer the next notice unread.
  if (!notice) {
    return (
      <View style={[frame, styles.answered, { height }]}>
        <Icon name="check-circle" size={32} color="outline" />
        <AppText color="secondary">Answered</AppText>
      </View>
    );
  }

  const { conflict, record } = notice;
  const { kind, name } = describeNotice(notice, wording);

  return (
    <View
      role="group"
      aria-label={name}
      style={frame}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View>
        <AppText variant="caption" color="secondary">
          {kind} · {wording.moment(conflict.createdAt)}
        </AppText>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
      </View>
      {compareNotice(notice, wording).map((comparison) => (
        <SideBySide key={comparison.label} comparison={comparison} />
      ))}
      <ButtonRow>
        <Button
          label="Keep this"
          onPress={() => void act(() => keepThis(conflictId), { undo: 'Kept as it is' })}
        />
        <Button
          label="Use the other"
          hue="amber"
          disabled={!record}
          onPress={() =>
            void act((input) => takeTheOther(input, conflictId), { undo: effectOfTheOther(notice) })
          }
        />
      </ButtonRow>
      {canKeepBoth(notice) && (
        <Button
          label="Keep both"
          onPress={() => void act((input) => keepBoth(input, conflictId), { undo: 'Both kept' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  answered: { alignItems: 'center', justifyContent: 'center' },
  ruled: { borderTopWidth: 1, paddingTop: 16 },
});

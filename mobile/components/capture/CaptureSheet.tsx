import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useList } from '@/hooks/records/useRecords';
import { INBOX } from '@/stores/records/queries';
import Fact from '../Fact';
import Panel from '../Panel';
import Sheet from '../Sheet';
import CaptureField from './CaptureField';

interface CaptureSheetProps {
  onClose(): void;
}

const SHOWN = 3;

/** Capture over any other screen. It stays open for the next thought, and lists the last few added. */
export default function CaptureSheet({ onClose }: CaptureSheetProps) {
  const inbox = useList(INBOX);
  const [before] = useState(() => new Set(inbox.map(({ id }) => id)));
  const added = inbox.filter(({ id }) => !before.has(id)).slice(0, SHOWN);

  return (
    <Sheet label="Add to Inbox" onClose={onClose}>
      <Panel title="Add to Inbox" onClose={onClose}>
        <CaptureField autoFocus />
        <View aria-live="polite" style={styles.added}>
          {added.map(({ id, title }) => (
            <Fact key={id} icon="inbox" text={title} />
          ))}
        </View>
      </Panel>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for all of them from the start, so that the field stays where it is.
  added: { minHeight: SHOWN * 22, gap: 6 },
});

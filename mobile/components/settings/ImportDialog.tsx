import {
  LISTED_ENTITIES,
  type CheckedExport,
  type ListedEntity,
} from '@gtd/core/import/readExport';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '@/hooks/editing/useAttempt';
import { importAccount, previewImport } from '@/stores/account/importAccount';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ErrorBanner from '../ErrorBanner';
import Panel from '../Panel';
import Sheet from '../Sheet';
import ImportProgress from './ImportProgress';
import SettingValue from './SettingValue';

const TITLE = 'Import data';

const LIST_LABELS: Record<ListedEntity, string> = {
  context: 'Contexts',
  item: 'Actions and other items',
  project: 'Projects',
  appointment: 'Appointments',
  workSession: 'Work sessions',
  dayRecord: 'Green and noted days',
  conflict: 'Conflict notices',
};

interface ImportDialogProps {
  file: CheckedExport;
  /** Runs once all of it is safe on this device. */
  onImported?(): Promise<void>;
  onClose(): void;
}

/** Shows what an export holds, imports it when asked, and then shows it being sent. */
export default function ImportDialog({ file, onImported, onClose }: ImportDialogProps) {
  const [{ edits, records, alreadyHere }] = useState(() => previewImport(file));
  const [toSend, setToSend] = useState<number | null>(null);
  const { busy, refusal, attempt } = useAttempt();
  const hasNews = edits.length + records.length > 0;

  const start = () =>
    attempt('import', async () => {
      // Lets the button show that it is busy before the work holds the screen.
      await new Promise((drawn) => setTimeout(drawn, 50));
      const waiting = await importAccount(file);
      await onImported?.();
      setToSend(waiting);
    });

  const buttons =
    toSend === null && hasNews ? (
      <ButtonRow>
        <Button label="Cancel" disabled={busy !== null} onPress={onClose} />
        <Button label="Import" look="filled" busy={busy !== null} onPress={start} />
      </ButtonRow>
    ) : (
      <Button label="Done" look="filled" onPress={onClose} />
    );
  const kept = alreadyHere > 0 ? ` Left as they are here: ${countOf(alreadyHere, 'record')}.` : '';
  const outlook = hasNews
    ? `Nothing in this account is removed, and nothing newer is overwritten.${kept}`
    : 'All of this is here already.';

  return (
    <Sheet label={TITLE} size="confirmation" onClose={onClose}>
      <Panel title={TITLE} onClose={onClose} footer={buttons}>
        <View style={styles.counts}>
          {file.user.email ? <SettingValue label="From" value={file.user.email} /> : null}
          {LISTED_ENTITIES.filter((entity) => file.lists[entity].length > 0).map((entity) => (
            <SettingValue
              key={entity}
              label={LIST_LABELS[entity]}
              value={file.lists[entity].length.toLocaleString()}
            />
          ))}
        </View>
        {toSend === null ? <AppText>{outlook}</AppText> : <ImportProgress total={toSend} />}
        <ErrorBanner text={refusal?.message} />
      </Panel>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counts: { gap: 8 },
});

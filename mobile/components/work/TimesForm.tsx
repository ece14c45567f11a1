import { InvalidInput } from '@gtd/core/records/validation';
import { wholeMinute } from '@gtd/core/time/instants';
import { MINUTE_MS } from '@gtd/core/time/units';
import { zoneCity } from '@gtd/core/time/zoneNames';
import type { SessionTimes } from '@gtd/core/workSessions/edits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSubmit } from '@/hooks/editing/useSubmit';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { useZone } from '@/hooks/records/useRecords';
import { saveErrorText } from '@/stores/editing/edits';
import { dropValues } from '@/stores/editing/typedValue';
import { showToast } from '@/stores/shell/toasts';
import { formatMinutes } from '@/utils/duration';
import type { Hue } from '@/utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import DateField from '../DateField';

interface TimesFormProps {
  /** What each field shows until it is changed. Without an end, that field may stay empty. */
  times: SessionTimes;
  saveLabel: string;
  /** Gets the times that were changed. To refuse them, reject with InvalidInput. */
  save(changed: Partial<SessionTimes>): Promise<unknown>;
  /** The button beside Save, which throws the changes away. */
  wayOut: { label: string; hue?: Hue; run(): void };
  onSaved(): void;
}

/** A start and an end, on the clocks of the place where the work was done, and their length. */
export default function TimesForm({ times, saveLabel, save, wayOut, onSaved }: TimesFormProps) {
  const [changed, setChanged] = useState<Partial<SessionTimes>>({});
  const unsaved = useRef<Partial<SessionTimes> | null>(null);
  const [refusal, setRefusal] = useState<{ text: string; ofStart: boolean } | null>(null);
  const zone = useLedger(({ history }) => history.zoneAt(Date.parse(times.startedAt)));
  const elsewhere = zone !== useZone();
  const { startedAt, endedAt } = { ...times, ...changed };
  const length = endedAt && Date.parse(wholeMinute(endedAt)) - Date.parse(wholeMinute(startedAt));
  const facts = [
    length === null && 'It runs on unless you give it an end',
    typeof length === 'number' && length >= 0 && `Length: ${formatMinutes(length / MINUTE_MS)}`,
    elsewhere && `${zoneCity(zone)} time`,
  ];

  const pick = (name: keyof SessionTimes) => (at: string | null) => {
    unsaved.current = { ...unsaved.current, [name]: at ?? times[name] };
    setChanged(unsaved.current);
    setRefusal(null);
  };

  const submit = useSubmit(() => {
    // Saving can move the session to another day, which closes the form before the save returns.
    unsaved.current = null;
    save(changed).then(onSaved, (error: unknown) => {
      unsaved.current = changed;
      const ofStart = error instanceof InvalidInput && error.field === 'startedAt';
      setRefusal({ text: saveErrorText(error), ofStart });
    });
  });

  function discard() {
    dropValues();
    unsaved.current = null;
    wayOut.run();
  }

  const offerToSave = useEffectEvent(() => {
    const left = unsaved.current;
    if (!left) return;
    const run = () =>
      void save(left).catch((error) => showToast('note', { message: saveErrorText(error) }));
    showToast('offer', {
      message: 'The times you entered are not saved',
      action: { label: 'Save', run },
    });
  });
  useEffect(() => () => offerToSave(), []);

  return (
    <View style={styles.form}>
      <DateField
        withTime
        required
        label="Start"
        zone={zone}
        value={startedAt}
        onChange={pick('startedAt')}
        error={refusal?.ofStart ? refusal.text : null}
      />
      <DateField
        withTime
        required={times.endedAt !== null}
        label="End"
        zone={zone}
        value={endedAt}
        onChange={pick('endedAt')}
        error={refusal?.ofStart ? null : refusal?.text}
      />
      <AppText variant="small" color="secondary" aria-live="polite">
        {facts.filter(Boolean).join(' · ') || ' '}
      </AppText>
      <ButtonRow>
        <Button label={wayOut.label} hue={wayOut.hue} onPress={discard} />
        <Button look="filled" label={saveLabel} onPress={submit} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingBottom: 8 },
});

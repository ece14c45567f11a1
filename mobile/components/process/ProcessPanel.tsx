import { itemAfter } from '@gtd/core/capture/inbox';
import type { Outcome } from '@gtd/core/process/outcomes';
import { putBackInInbox } from '@gtd/core/process/putBack';
import { whole } from '@gtd/core/records/reader';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useItemWords } from '@/hooks/editing/useItemWords';
import { useSubmit } from '@/hooks/editing/useSubmit';
import { useKeys } from '@/hooks/keys/useKeys';
import { useSaveKeys } from '@/hooks/keys/useSaveKeys';
import { useRecordValue } from '@/hooks/records/useRecords';
import {
  asksForMore,
  changeForm,
  closeProcess,
  decide,
  openProcess,
  useProcess,
} from '@/stores/capture/process';
import { act } from '@/stores/editing/edits';
import { dropValues } from '@/stores/editing/typedValue';
import { FONTS } from '@/utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ElsewhereNote from '../ElsewhereNote';
import ErrorBanner from '../ErrorBanner';
import NoticeMark from '../notices/NoticeMark';
import Panel from '../Panel';
import TextField from '../TextField';
import ActionForm from './ActionForm';
import AppointmentForm from './AppointmentForm';
import type { FormHandle } from './formProps';
import OutcomeGrid from './OutcomeGrid';
import ProjectForm from './ProjectForm';
import WaitingForm from './WaitingForm';

interface ProcessPanelProps {
  id: string;
  inbox: readonly string[];
  /** Set once another device has taken the item out of the Inbox. */
  takenAway?: { happened: string; next: string | undefined };
}

const FORMS = {
  action: ActionForm,
  project: ProjectForm,
  appointment: AppointmentForm,
  waiting: WaitingForm,
};

/** The fields that show their own refusal. Any other shows over the buttons. */
const FIELDS_IN_FORMS = ['dueDate', 'endsAt', 'location', 'waitingOn'];

const TAKEN_AWAY = 'Not saved: this has left the Inbox. Put it back, or skip it.';

/** One inbox item in the Process sheet: its words, the outcomes, and the chosen outcome's form. */
export default function ProcessPanel({ id, inbox, takenAway }: ProcessPanelProps) {
  const item = useRecordValue((records) => whole<'item'>(records.get('item', id)));
  const form = useProcess(({ forms }) => forms[id]) ?? {};
  const { title, notes, saveWords } = useItemWords(id);
  const titleField = useRef<TextInput>(null);
  const selectedTile = useRef<View>(null);
  const shownForm = useRef<FormHandle>(null);
  const [triedAnyway, setTriedAnyway] = useState(false);
  const { to = 'action', refusal } = form;
  const Form = FORMS[to];

  function conclude(outcome: Outcome) {
    if (!saveWords()) return titleField.current?.focus();
    if (takenAway) return setTriedAnyway(true);
    // An outcome that takes one tap has no use for the choices in the form.
    dropValues();
    void decide(id, outcome);
  }

  function pick(picked: Outcome['to']) {
    if (asksForMore(picked)) changeForm(id, { to: picked });
    else conclude({ to: picked });
  }

  function skip() {
    const next = takenAway ? takenAway.next : itemAfter(inbox, id);
    if (next) openProcess(next);
    else closeProcess();
  }

  function putBack() {
    setTriedAnyway(false);
    void act((input) => putBackInInbox(input, id));
  }

  const onSave = useSubmit(() => shownForm.current && conclude(shownForm.current.outcome()));
  const saveKeys = useSaveKeys(onSave);
  useKeys({ s: skip, e: () => titleField.current?.focus() });

  if (!item) return null;
  return (
    <View style={styles.fill} {...saveKeys}>
      <Panel
        title="Process"
        onClose={closeProcess}
        accessory={
          !takenAway && (
            <AppText variant="label" color="secondary">
              {inbox.indexOf(id) + 1} of {inbox.length}
            </AppText>
          )
        }
        footer={
          <>
            {takenAway && (
              <ElsewhereNote
                entity="item"
                id={id}
                happened={takenAway.happened}
                action={<Button label="Put back" look="plain" onPress={putBack} />}
              />
            )}
            {takenAway && triedAnyway && <ErrorBanner text={TAKEN_AWAY} />}
            {refusal && !FIELDS_IN_FORMS.includes(refusal.field ?? '') && (
              <ErrorBanner text={refusal.message} />
            )}
            <ButtonRow>
              <Button label="Skip" onPress={skip} />
              <Button label="Save" look="filled" onPress={onSave} />
            </ButtonRow>
          </>
        }
      >
        <View style={styles.words}>
          <NoticeMark entity="item" id={id} />
          <TextField
            ref={titleField}
            label="Title"
            hideLabel
            wraps
            style={styles.title}
            onSubmitEditing={() => selectedTile.current?.focus()}
            {...title}
          />
          <TextField
            label="Notes"
            hideLabel
            placeholder="Notes"
            multiline
            style={styles.notes}
            {...notes}
          />
        </View>
        <OutcomeGrid selected={to} selectedTile={selectedTile} onPick={pick} onSave={onSave} />
        <Form
          ref={shownForm}
          item={item}
          form={form}
          onChange={(change) => changeForm(id, change)}
          onSave={onSave}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  words: { gap: 8 },
  title: { fontFamily: FONTS.semibold, lineHeight: 22, maxHeight: 110 },
  notes: { lineHeight: 22, minHeight: 44, maxHeight: 110 },
});

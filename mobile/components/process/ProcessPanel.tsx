import { itemAfter } from '@gtd/core/capture/inbox';
import type { Outcome } from '@gtd/core/process/outcomes';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useItemWords } from '@/hooks/editing/useItemWords';
import { useKeys } from '@/hooks/keys/useKeys';
import { useRecord } from '@/hooks/records/useRecords';
import {
  asksForMore,
  changeForm,
  closeProcess,
  decide,
  openProcess,
  useProcess,
} from '@/stores/capture/process';
import { runBinding, type KeyPress } from '@/utils/keys';
import { FONTS } from '@/utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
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
}

const FORMS = {
  action: ActionForm,
  project: ProjectForm,
  appointment: AppointmentForm,
  waiting: WaitingForm,
};

/** The fields that show their own refusal. Any other shows over the buttons. */
const FIELDS_IN_FORMS = ['dueDate', 'endsAt', 'location', 'waitingOn'];

/** One inbox item in the Process sheet: its words, the outcomes, and the chosen outcome's form. */
export default function ProcessPanel({ id, inbox }: ProcessPanelProps) {
  const item = useRecord('item', id);
  const form = useProcess(({ forms }) => forms[id]) ?? {};
  const { title, notes, saveWords } = useItemWords(id);
  const titleField = useRef<TextInput>(null);
  const selectedTile = useRef<View>(null);
  const shownForm = useRef<FormHandle>(null);
  const { to = 'action', refusal } = form;
  const Form = FORMS[to];

  function conclude(outcome: Outcome) {
    if (saveWords()) void decide(id, outcome);
    else titleField.current?.focus();
  }

  async function save() {
    const outcome = await shownForm.current?.outcome();
    if (outcome) conclude(outcome);
  }

  function pick(picked: Outcome['to']) {
    if (asksForMore(picked)) changeForm(id, { to: picked });
    else conclude({ to: picked });
  }

  function skip() {
    const next = itemAfter(inbox, id);
    if (next) openProcess(next);
    else closeProcess();
  }

  const onSave = () => void save();
  useKeys({ 'Mod+Enter': onSave, s: skip, e: () => titleField.current?.focus() });
  // A field keeps its keys from the bindings above, so this one is also caught on the way down.
  const saveKey = {
    onKeyDownCapture: (press: KeyPress) => runBinding({ 'Mod+Enter': onSave }, press),
  };

  if (!item) return null;
  return (
    <View style={styles.fill} {...saveKey}>
      <Panel
        title="Process"
        onClose={closeProcess}
        accessory={
          <AppText variant="label" color="secondary">
            {inbox.indexOf(id) + 1} of {inbox.length}
          </AppText>
        }
        footer={
          <>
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

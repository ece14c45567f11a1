import { itemAfter } from '@gtd/core/capture/inbox';
import type { Outcome } from '@gtd/core/process/outcomes';
import { putBackInInbox } from '@gtd/core/process/putBack';
import { asksForMore } from '@gtd/core/process/proposal';
import type { Item } from '@gtd/core/records/types';
import { useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useProposal } from '@/hooks/capture/useProposal';
import { useSubmit } from '@/hooks/editing/useSubmit';
import { useKeys } from '@/hooks/keys/useKeys';
import { useSaveKeys } from '@/hooks/keys/useSaveKeys';
import {
  changeForm,
  closeProcess,
  decide,
  giveBack,
  openProcess,
  useProcess,
} from '@/stores/capture/process';
import { useProcessForm } from '@/stores/capture/processForms';
import { act } from '@/stores/editing/edits';
import { dropValues } from '@/stores/editing/typedValue';
import { focusAtEnd } from '@/utils/focusAtEnd';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import ReadingChips from '../capture/ReadingChips';
import ChipRow from '../ChipRow';
import ElsewhereNote from '../ElsewhereNote';
import ErrorBanner from '../ErrorBanner';
import ItemWords from '../itemDetail/ItemWords';
import Panel from '../Panel';
import OutcomeForm, { FIELDS_IN_FORMS } from './OutcomeForm';
import OutcomeGrid from './OutcomeGrid';

interface ProcessPanelProps {
  item: Item;
  inbox: readonly string[];
  /** Set once another device has taken the item out of the Inbox. */
  takenAway?: { happened: string; next: string | undefined };
}

const TAKEN_AWAY = 'Not saved: this has left the Inbox. Put it back, or skip it.';

/** One inbox item in the Process sheet: its words, the outcomes, and the chosen outcome's form. */
export default function ProcessPanel({ item, inbox, takenAway }: ProcessPanelProps) {
  const { id } = item;
  const form = useProcessForm(id);
  const refusal = useProcess(({ refused }) => (refused?.id === id ? refused.refusal : undefined));
  const { proposal, title, notes, saveWords, outcomeNow } = useProposal(item, form);
  const titleField = useRef<TextInput>(null);
  const selectedTile = useRef<View>(null);
  const [triedAnyway, setTriedAnyway] = useState(false);
  const [turn, setTurn] = useState(0);
  const focusOutcome = () => selectedTile.current?.focus();

  function conclude(outcome: () => Outcome) {
    if (!saveWords()) return titleField.current?.focus();
    if (takenAway) return setTriedAnyway(true);
    // An outcome that takes one tap has no use for the choices in the form.
    dropValues();
    void decide(id, outcome());
  }

  function pick(picked: Outcome['to']) {
    if (!asksForMore(picked)) return conclude(() => ({ to: picked }));
    // On a phone a tap leaves the focus in the title, which each form shows with other words.
    title.onBlur();
    changeForm(id, { to: picked });
    setTurn(turn + 1);
  }

  function removeChip(words: string) {
    title.onBlur();
    giveBack(id, words);
    focusOutcome();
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

  const onSave = useSubmit(() => conclude(outcomeNow));
  const saveKeys = useSaveKeys(onSave);
  useKeys({ s: skip, e: () => focusAtEnd(titleField.current) });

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
        <ItemWords
          brief
          item={item}
          notes={notes}
          title={{ ...title, ref: titleField, onSubmitEditing: focusOutcome }}
        >
          <ChipRow>
            <ReadingChips
              reading={proposal.reading}
              onRemove={removeChip}
              onNewName={focusOutcome}
            />
          </ChipRow>
        </ItemWords>
        <OutcomeGrid
          selected={form.to ?? 'action'}
          selectedTile={selectedTile}
          onPick={pick}
          onSave={onSave}
        />
        <OutcomeForm
          item={item}
          form={form}
          proposal={proposal}
          refusal={refusal}
          turn={turn}
          onSave={onSave}
          backToKeys={focusOutcome}
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});

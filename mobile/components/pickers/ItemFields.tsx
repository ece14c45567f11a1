import { describeRule } from '@gtd/core/actions/repeatRule';
import type { ActionChoices } from '@gtd/core/process/outcomes';
import { PRIORITY_NAMES } from '@gtd/core/words';
import type { ReactNode, Ref } from 'react';
import { useRecord, useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { saveErrorText } from '@/stores/editing/edits';
import { messageAt, type Refusal } from '@/stores/editing/refusal';
import { showToast } from '@/stores/shell/toasts';
import { formatDay, formatMoment } from '@/utils/format';
import ChoiceChips from '../ChoiceChips';
import DateField from '../DateField';
import ReminderField from '../reminders/ReminderField';
import ContextPicker from './ContextPicker';
import DuePicker from './DuePicker';
import type { Fold } from './fold';
import FoldedFields, { type FoldsHandle } from './FoldedFields';
import { PRIORITY_HUES } from './priorityHues';
import ProjectPicker from './ProjectPicker';
import RepeatField from './RepeatField';

export type ItemField = keyof ActionChoices;

interface ItemFieldsProps {
  value: ActionChoices;
  /** To refuse a change, reject with InvalidInput. */
  onChange(change: Partial<ActionChoices>): Promise<void> | void;
  /** What differs for some fields. One that is null is left out. */
  adjust?: Partial<Record<ItemField, Partial<Fold> | null>>;
  /** Runs on Enter in an empty field for a name. */
  onSubmit?(): void;
  refusal?: Refusal;
  /** Stands under the repeat's editor. */
  repeatNote?: ReactNode;
  /** Further fields, after these. */
  more?: Fold[];
  ref?: Ref<FoldsHandle>;
}

const PRIORITIES = PRIORITY_NAMES.map((label, value) => ({ label, value }));

/** The fields of an item that are picked rather than typed, folded. Process and the detail share them. */
export default function ItemFields(props: ItemFieldsProps) {
  const { value, onChange, adjust, onSubmit, refusal, repeatNote, more = [], ref } = props;
  const { contextId, projectId, dueDate, startDate, priority, repeatRule, reminderAt } = value;
  const context = useRecord('context', contextId);
  const project = useRecord('project', projectId);
  const today = useToday();
  const zone = useZone();

  // A date's field shows its own refusal. A chip has no place for one.
  const pick = (change: Partial<ActionChoices>) =>
    void onChange(change)?.catch((error) => showToast('note', { message: saveErrorText(error) }));

  const fields: Record<ItemField, Fold> = {
    contextId: {
      label: 'Context',
      icon: 'at',
      value: context?.name ?? null,
      dot: context?.color,
      editor: (
        <ContextPicker
          value={contextId}
          onChange={(id) => pick({ contextId: id })}
          onSubmit={onSubmit}
        />
      ),
    },
    projectId: {
      label: 'Project',
      icon: 'folder-o',
      value: project?.name ?? null,
      editor: (
        <ProjectPicker
          value={projectId}
          onChange={(id) => pick({ projectId: id })}
          onSubmit={onSubmit}
        />
      ),
    },
    dueDate: {
      label: 'Due date',
      icon: 'calendar-o',
      value: dueDate && formatDay(dueDate, today),
      hue: dueDate && dueDate < today ? 'red' : undefined,
      editor: <DuePicker value={dueDate} onChange={(date) => onChange({ dueDate: date })} />,
    },
    startDate: {
      label: 'Start date',
      icon: 'hourglass-start',
      value: startDate && formatDay(startDate, today),
      editor: (
        <DateField
          label="Start date"
          hideLabel
          value={startDate}
          onChange={(date) => onChange({ startDate: date })}
        />
      ),
    },
    priority: {
      label: 'Priority',
      icon: priority ? 'flag' : 'flag-o',
      value: priority ? (PRIORITY_NAMES[priority] ?? null) : null,
      hue: PRIORITY_HUES[priority],
      editor: (
        <ChoiceChips
          choices={PRIORITIES}
          value={priority}
          onChange={(level) => pick({ priority: level })}
        />
      ),
    },
    repeatRule: {
      label: 'Repeat',
      icon: 'repeat',
      value: repeatRule && describeRule(repeatRule),
      editor: (
        <>
          <RepeatField value={repeatRule} onChange={(rule) => pick({ repeatRule: rule })} />
          {repeatNote}
        </>
      ),
    },
    reminderAt: {
      label: 'Reminder',
      icon: 'bell-o',
      value: reminderAt && formatMoment(reminderAt, zone, today),
      editor: (
        <ReminderField
          value={reminderAt}
          dueDate={dueDate}
          onChange={(at) => onChange({ reminderAt: at })}
        />
      ),
    },
  };

  const folds = (Object.keys(fields) as ItemField[])
    .filter((name) => adjust?.[name] !== null)
    .map((name) => ({ ...fields[name], error: messageAt(refusal, name), ...adjust?.[name] }));
  return <FoldedFields ref={ref} folds={[...folds, ...more]} />;
}

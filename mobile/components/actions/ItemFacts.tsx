import { isOverdue, isScheduled } from '@gtd/core/actions/nextActions';
import { describeRule } from '@gtd/core/actions/repeatRule';
import { sectionOf } from '@gtd/core/actions/today';
import { closedAt, listOf, waitedSince } from '@gtd/core/lists/itemLists';
import type { Item } from '@gtd/core/records/types';
import { daysBetween } from '@gtd/core/time/dates';
import { dateInZone } from '@gtd/core/time/zone';
import { LIST_NAMES, PRIORITY_NAMES } from '@gtd/core/words';
import { useZone } from '@/hooks/records/useRecords';
import { countOf, formatDay, formatMoment } from '@/utils/format';
import Fact from '../Fact';
import NoteFacts from '../notes/NoteFacts';
import { PRIORITY_HUES } from '../pickers/priorityHues';

interface ItemFactsProps {
  item: Item;
  today: string;
  onToday?: boolean;
  contextName?: string;
  projectName?: string;
}

function waitedWords(item: Item, today: string, zone: string) {
  const days = daysBetween(dateInZone(waitedSince(item), zone), today);
  return days > 0 ? `Waiting ${countOf(days, 'day')}` : 'Waiting since today';
}

/** The small print under an item's title. A finished item keeps only what still matters. */
export default function ItemFacts(props: ItemFactsProps) {
  const { item, today, onToday, contextName, projectName } = props;
  const zone = useZone();
  const { status, dueDate, startDate, reminderAt, waitingOn } = item;
  const filing = (
    <>
      <NoteFacts title={item.title} notes={item.notes} plainNotes="Note" />
      {contextName ? <Fact icon="at" text={contextName} /> : null}
      {projectName ? <Fact icon="folder-o" text={projectName} /> : null}
    </>
  );

  if (status !== 'open') {
    const day = formatDay(dateInZone(closedAt(item), zone), today);
    return (
      <>
        <Fact text={`${status === 'done' ? 'Finished' : 'Cancelled'}: ${day}`} />
        {dueDate ? <Fact icon="calendar-o" text={`Due ${formatDay(dueDate, today)}`} /> : null}
        {filing}
      </>
    );
  }

  const list = listOf(item);
  const priority = item.priority > 0 && PRIORITY_NAMES[item.priority];
  const due = dueDate && formatDay(dueDate, today);
  return (
    <>
      {item.kind === 'waiting' && waitingOn ? <Fact icon="user-o" text={waitingOn} /> : null}
      {list === 'waiting' ? (
        <Fact icon="hourglass-half" text={waitedWords(item, today, zone)} />
      ) : null}
      {onToday && list !== 'action' && list !== 'waiting' && list !== 'done' ? (
        <Fact icon="list" text={LIST_NAMES[list]} />
      ) : null}
      {!onToday && sectionOf(item, today) === 'planned' ? (
        <Fact icon="star" text="Planned" hue="accent" />
      ) : null}
      {startDate && isScheduled(item, today) ? (
        <Fact icon="hourglass-start" text={`Starts ${formatDay(startDate, today)}`} />
      ) : null}
      {due && isOverdue(item, today) ? <Fact hue="red" text={`Overdue: ${due}`} /> : null}
      {due && !isOverdue(item, today) ? (
        <Fact icon="calendar-o" text={due} hue={dueDate === today ? 'accent' : undefined} />
      ) : null}
      {priority && <Fact icon="flag" text={priority} hue={PRIORITY_HUES[item.priority]} />}
      {item.repeatRule ? <Fact icon="repeat" text={describeRule(item.repeatRule)} /> : null}
      {reminderAt ? <Fact icon="bell-o" text={formatMoment(reminderAt, zone, today)} /> : null}
      {filing}
    </>
  );
}

import type { TodaySection } from '@gtd/core/actions/today';
import type { RuleInput } from '@gtd/core/records/reader';
import { dateInZone } from '@gtd/core/time/zone';
import { useMemo, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useKeys } from '@/hooks/keys/useKeys';
import { useList, useZone } from '@/hooks/records/useRecords';
import { useSteady } from '@/hooks/records/useSteady';
import { useToday } from '@/hooks/shell/useToday';
import { openMoveAll } from '@/stores/actions/planning';
import { APPOINTMENTS, DATED_ITEMS } from '@/stores/records/queries';
import { setLocalValue, useLocalValue } from '@/stores/shell/localValues';
import { formatLongDay } from '@/utils/format';
import AboveList from '../AboveList';
import ItemRow from '../actions/ItemRow';
import AppointmentRow from '../appointments/AppointmentRow';
import AppText from '../AppText';
import Button from '../Button';
import ActionField from '../capture/ActionField';
import EmptyState from '../EmptyState';
import GreenDayCard from '../greenDays/GreenDayCard';
import GroupHeader from '../GroupHeader';
import RecordList from '../RecordList';
import Screen from '../Screen';
import { linesOf, readLine } from './lines';

const TITLES: Record<string, string> = {
  appointments: 'Appointments',
  overdue: 'Overdue',
  due: 'Due today',
  planned: 'Planned',
  followUp: 'Follow up',
} satisfies Record<TodaySection | 'appointments', string>;

/** Whether this device shows the next seven days. */
const WEEK_SHOWN = 'today:week';

const plannedForToday = ({ now, user }: RuleInput) => ({
  given: { startDate: dateInZone(now, user.timezone) },
});

function Top() {
  const field = useRef<TextInput>(null);
  useKeys({ a: () => field.current?.focus() });
  return (
    <AboveList style={styles.top}>
      <GreenDayCard />
      <ActionField ref={field} confirms draftKey="newAction:today" filing={plannedForToday} />
    </AboveList>
  );
}

function WeekHeader({ count }: { count: number }) {
  const shown = useLocalValue(WEEK_SHOWN);
  return (
    <GroupHeader
      title="Next 7 days"
      count={count}
      collapsed={!shown}
      onToggle={() => setLocalValue(WEEK_SHOWN, shown ? '' : 'yes')}
    />
  );
}

const top = <Top />;
const moveAll = <Button look="plain" label="Move all" onPress={openMoveAll} />;

function renderLine({ item }: { item: string }) {
  const { kind, key, detail } = readLine(item);
  switch (kind) {
    case 'item':
      return <ItemRow id={key} onToday />;
    case 'appointment':
      return <AppointmentRow id={key} date={detail} />;
    case 'section':
      return (
        <GroupHeader
          title={TITLES[key] ?? ''}
          count={Number(detail)}
          trailing={key === 'overdue' && moveAll}
        />
      );
    case 'week':
      return <WeekHeader count={Number(detail)} />;
    case 'day':
      return (
        <AppText variant="label" color="secondary" role="heading" aria-level={3} style={styles.day}>
          {formatLongDay(key)}
        </AppText>
      );
    default:
      return (
        <EmptyState
          icon="star-o"
          title="Nothing due today"
          hint="Add an action above, or choose “Do today” on one in Next Actions."
        />
      );
  }
}

/** The day at a glance: its appointments, what is due, planned or to be followed up, and the week ahead. */
export default function TodayScreen() {
  const today = useToday();
  const zone = useZone();
  const appointments = useList(APPOINTMENTS);
  const dated = useList(DATED_ITEMS);
  const weekShown = useLocalValue(WEEK_SHOWN);
  const { always, week } = useMemo(
    () => linesOf(dated, appointments, today, zone),
    [dated, appointments, today, zone],
  );
  const lines = useSteady(weekShown ? [...always, ...week] : always);

  return (
    <Screen title="Today" subtitle={formatLongDay(today)} scrollsItself>
      <RecordList ids={lines} renderRow={renderLine} header={top} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: 8, marginBottom: 4 },
  day: { paddingVertical: 8 },
});

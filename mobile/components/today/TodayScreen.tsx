import { isDueBy, isOverdue } from '@gtd/core/actions/nextActions';
import { appointmentsOn } from '@gtd/core/appointments/agenda';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useList, useZone } from '@/hooks/records/useRecords';
import { useSteady } from '@/hooks/records/useSteady';
import { useToday } from '@/hooks/shell/useToday';
import { APPOINTMENTS, DATED_ACTIONS } from '@/stores/records/queries';
import { formatLongDay } from '@/utils/format';
import AboveList from '../AboveList';
import ItemRow from '../actions/ItemRow';
import AppointmentRow from '../appointments/AppointmentRow';
import EmptyState from '../EmptyState';
import GreenDayCard from '../greenDays/GreenDayCard';
import GroupHeader from '../GroupHeader';
import RecordList from '../RecordList';
import Screen from '../Screen';

const TITLES: Record<string, string> = {
  appointment: 'Appointments',
  overdue: 'Overdue',
  due: 'Due today',
};

/** A section's lines: `<section>#<count>` for its header, then `<section>:<id>` for each row. */
function section(name: string, records: readonly { id: string }[]): string[] {
  if (records.length === 0) return [];
  return [`${name}#${records.length}`, ...records.map(({ id }) => `${name}:${id}`)];
}

function GreenDayHeader() {
  return (
    <AboveList style={styles.card}>
      <GreenDayCard />
    </AboveList>
  );
}

function NothingToday() {
  return (
    <EmptyState
      icon="star-o"
      title="Nothing due today"
      hint="Appointments and actions due today show here. Pick something from Next Actions."
    />
  );
}

/** The day at a glance: the Green Day, its appointments, then what is overdue or due. */
export default function TodayScreen() {
  const today = useToday();
  const zone = useZone();
  const allAppointments = useList(APPOINTMENTS);
  const appointments = useMemo(
    () => appointmentsOn(allAppointments, today, zone),
    [allAppointments, today, zone],
  );
  const actions = useList(DATED_ACTIONS).filter((action) => isDueBy(action, today));
  const lines = useSteady([
    ...section('appointment', appointments),
    ...section(
      'overdue',
      actions.filter((action) => isOverdue(action, today)),
    ),
    ...section(
      'due',
      actions.filter((action) => !isOverdue(action, today)),
    ),
  ]);

  const renderLine = useCallback(
    ({ item }: { item: string }) => {
      const [name = '', rest = ''] = item.split(/[#:]/);
      if (item.includes('#'))
        return <GroupHeader title={TITLES[name] ?? ''} count={Number(rest)} />;
      return name === 'appointment' ? (
        <AppointmentRow id={rest} date={today} />
      ) : (
        <ItemRow id={rest} />
      );
    },
    [today],
  );

  return (
    <Screen title="Today" subtitle={formatLongDay(today)} scrollsItself>
      <RecordList
        ids={lines}
        renderRow={renderLine}
        ListHeaderComponent={GreenDayHeader}
        ListEmptyComponent={NothingToday}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
});

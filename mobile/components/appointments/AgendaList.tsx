import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAgenda, type AgendaSpan } from '@/hooks/lists/useAgenda';
import { useToday } from '@/hooks/shell/useToday';
import { formatDay } from '@/utils/format';
import EmptyState from '../EmptyState';
import GroupHeader from '../GroupHeader';
import Box from '../light/Box';
import RecordList from '../RecordList';
import AppointmentRow from './AppointmentRow';

interface AgendaListProps {
  span: AgendaSpan;
  footer?: ReactElement;
}

const EMPTY = {
  upcoming: {
    title: 'No upcoming appointments',
    hint: 'Add one with New, or process an inbox item as “Appointment”.',
  },
  twoWeeks: { title: 'No appointments in the coming two weeks' },
  past: { title: 'No past appointments', hint: 'An appointment moves here once its day is over.' },
};

/** Appointments under the days that they are on. */
export default function AgendaList({ span, footer }: AgendaListProps) {
  const today = useToday();
  const days = useAgenda(span);
  const rows = useMemo(
    () =>
      days.flatMap(({ date, appointments }) => [
        date,
        ...appointments.map(({ id }) => `${date}/${id}`),
      ]),
    [days],
  );

  function renderRow({ item }: { item: string }) {
    const [date = item, id] = item.split('/');
    return id ? (
      <AppointmentRow id={id} date={date} />
    ) : (
      <GroupHeader title={formatDay(date, today)} />
    );
  }

  return (
    <RecordList
      ids={rows}
      renderRow={renderRow}
      footer={footer && <Box style={styles.footer}>{footer}</Box>}
      empty={<EmptyState icon="calendar" {...EMPTY[span]} />}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 16 },
});

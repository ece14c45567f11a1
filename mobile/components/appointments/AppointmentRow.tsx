import { datesOf } from '@gtd/core/appointments/agenda';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useRecord, useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { openDetail, useIsOpen } from '@/stores/shell/detail';
import { moveToTrash } from '@/stores/lists/trash';
import { formatMoment, formatTime } from '@/utils/format';
import AppText from '../AppText';
import Fact from '../Fact';
import Box from '../light/Box';
import ListRow from '../ListRow';
import NoteFacts from '../notes/NoteFacts';
import NoticeMark from '../notices/NoticeMark';

interface AppointmentRowProps {
  id: string;
  /** The day under which it is listed; one that crosses midnight reads differently on each. */
  date: string;
}

/** An appointment on one day, with its times in a column. */
export default memo(function AppointmentRow({ id, date }: AppointmentRowProps) {
  const { accent } = useColors();
  const appointment = useRecord('appointment', id);
  const selected = useIsOpen(id);
  const zone = useZone();
  const today = useToday();
  if (!appointment) return null;

  const { title, startsAt, endsAt, location, reminderOffsetMin } = appointment;
  const { first, last } = datesOf(appointment, zone);
  const start = date === first ? formatTime(startsAt, zone) : null;
  const end = date === last ? formatTime(endsAt, zone) : null;
  const remove = () => void moveToTrash('appointment', id);

  return (
    <ListRow
      id={id}
      title={title}
      edge={accent}
      selected={selected}
      onPress={() => openDetail('appointment', id)}
      keys={{ Delete: remove, Backspace: remove }}
      below={<NoticeMark entity="appointment" id={id} flush />}
      leading={
        <Box style={styles.times}>
          <AppText variant="label">{start ?? (end ? 'Until' : 'All day')}</AppText>
          {end && (
            <AppText variant="caption" color="secondary">
              {end}
            </AppText>
          )}
        </Box>
      }
      meta={
        <>
          {!start && <Fact text={`From ${formatMoment(startsAt, zone, today)}`} />}
          {!end && <Fact text={`Ends ${formatMoment(endsAt, zone, today)}`} />}
          {location ? <Fact icon="map-marker" text={location} /> : null}
          {reminderOffsetMin !== null && <Fact icon="bell-o" text="Reminder" />}
          <NoteFacts title={title} also={location} notes={appointment.notes} />
        </>
      }
    />
  );
});

const styles = StyleSheet.create({
  times: { minWidth: 80, marginRight: 4, paddingLeft: 10, paddingVertical: 8 },
});

import { agenda, pastAgenda, type AgendaDay } from '@gtd/core/appointments/agenda';
import { reviewHorizon } from '@gtd/core/review/review';
import { useMemo } from 'react';
import { APPOINTMENTS } from '@/stores/records/queries';
import { useList, useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';

export type AgendaSpan = 'upcoming' | 'twoWeeks' | 'past';

/** The days of a span that have appointments. */
export function useAgenda(span: AgendaSpan): AgendaDay[] {
  const appointments = useList(APPOINTMENTS);
  const zone = useZone();
  const today = useToday();
  return useMemo(() => {
    if (span === 'past') return pastAgenda(appointments, zone, today);
    return agenda(
      appointments,
      zone,
      today,
      span === 'twoWeeks' ? reviewHorizon(today) : undefined,
    );
  }, [appointments, zone, today, span]);
}

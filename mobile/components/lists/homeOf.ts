import type { Entry } from '@gtd/core/lists/entries';
import { listOf } from '@gtd/core/lists/itemLists';
import { PLACES } from '../shell/places';

/** Where a record belongs, as a fact for a row of a mixed list. */
export function homeOf(entry: Entry) {
  if (entry.entity === 'project') return { text: 'Project', icon: PLACES.projects.icon };
  if (entry.entity === 'appointment')
    return { text: 'Appointment', icon: PLACES.appointments.icon };
  const list = listOf(entry.record);
  if (list === 'action') return { text: 'Next action', icon: PLACES.next.icon };
  return { text: PLACES[list].label, icon: PLACES[list].icon };
}

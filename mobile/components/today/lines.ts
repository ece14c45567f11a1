import { planOfDay, TODAY_SECTIONS, weekAheadEnd } from '@gtd/core/actions/today';
import { agenda } from '@gtd/core/appointments/agenda';
import type { Appointment, Item } from '@gtd/core/records/types';

// The list is flat, and each line is a text, so that an unchanged line is never redrawn.
const KINDS = ['section', 'item', 'appointment', 'empty', 'week', 'day'] as const;

const line = (kind: (typeof KINDS)[number], key = '', detail: string | number = '') =>
  `${kind} ${key} ${detail}`;

/** What a line shows. `key` is an id, a section or a date; `detail` a count or an appointment's date. */
export function readLine(text: string) {
  const [name, key = '', detail = ''] = text.split(' ');
  return { kind: KINDS.find((kind) => kind === name), key, detail };
}

/** The lines of today, and those of the next seven days with their header. */
export function linesOf(
  dated: readonly Item[],
  appointments: readonly Appointment[],
  today: string,
  zone: string,
) {
  const { sections, ahead } = planOfDay(dated, today);
  const days = agenda(appointments, zone, today, weekAheadEnd(today));
  const meetings = (date: string) =>
    (days.find((day) => day.date === date)?.appointments ?? []).map(({ id }) =>
      line('appointment', id, date),
    );
  const rowsOf = (items: Item[]) => items.map(({ id }) => line('item', id));
  const section = (name: string, rows: string[]) =>
    rows.length > 0 ? [line('section', name, rows.length), ...rows] : [];

  const now = [
    ...section('appointments', meetings(today)),
    ...TODAY_SECTIONS.flatMap((name) => section(name, rowsOf(sections[name]))),
  ];
  const coming = [...ahead]
    .map(([date, items]) => ({ date, rows: [...meetings(date), ...rowsOf(items)] }))
    .filter(({ rows }) => rows.length > 0);
  const count = coming.reduce((sum, { rows }) => sum + rows.length, 0);
  return {
    always: [...(now.length > 0 ? now : [line('empty')]), line('week', '', count)],
    week: coming.flatMap(({ date, rows }) => [line('day', date), ...rows]),
  };
}

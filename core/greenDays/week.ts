import { compareText } from '../records/order';
import { whole, type RecordReader } from '../records/reader';
import { addDaysTo } from '../time/dates';
import type { GreenLedger } from './GreenLedger';
import type { Day } from './judgeDay';

/** How much was done. */
export interface Tally {
  actions: number;
  minutes: number;
}

/** Seven days, and their totals. */
export interface Week extends Tally {
  days: Day[];
  greenDays: number;
}

/** What went into one project, or with a null id into none, in a week and in the week before. */
export interface ProjectTally {
  id: string | null;
  name: string | null;
  week: Tally;
  before: Tally;
}

export interface WeekComparison {
  week: Week;
  before: Week;
  /** What the bars show: what the rule of the week's last day counts, or actions if that is manual. */
  measure: keyof Tally;
  /** The projects of either week, the longest bar first. They add up to the totals. */
  projects: ProjectTally[];
}

/** The week that begins on `first`, beside the week before it. */
export function compareWeeks(
  ledger: GreenLedger,
  records: RecordReader,
  first: string,
): WeekComparison {
  const projects = new Map<string | null, ProjectTally>();

  function tallyOf(itemId: string | null): ProjectTally {
    const item = whole<'item'>(records.get('item', itemId ?? ''));
    const project = whole<'project'>(records.get('project', item?.projectId ?? ''));
    const { id = null, name = null } = project ?? {};
    const tally = projects.get(id) ?? { id, name, week: nothing(), before: nothing() };
    projects.set(id, tally);
    return tally;
  }

  function readWeek(which: 'week' | 'before', start: string): Week {
    const week = { ...nothing(), days: ledger.daysFrom(start, 7), greenDays: 0 };
    for (const { date, green, actions, minutes } of week.days) {
      if (date > ledger.lastDate) break;
      week.actions += actions;
      week.minutes += minutes;
      if (green) week.greenDays++;
      for (const { id } of ledger.completionsOn(date)) tallyOf(id)[which].actions++;
      for (const span of ledger.workOn(date)) {
        if (span.minutes > 0) tallyOf(span.session.itemId)[which].minutes += span.minutes;
      }
    }
    return week;
  }

  const { rule } = ledger.history.goalOn(addDaysTo(first, 6));
  const measure = rule === 'minutes' ? 'minutes' : 'actions';
  return {
    week: readWeek('week', first),
    before: readWeek('before', addDaysTo(first, -7)),
    measure,
    projects: [...projects.values()].sort(
      (a, b) => b.week[measure] - a.week[measure] || busiestFirst(a, b),
    ),
  };
}

const nothing = (): Tally => ({ actions: 0, minutes: 0 });

function busiestFirst(a: ProjectTally, b: ProjectTally): number {
  return (
    b.week.minutes - a.week.minutes ||
    b.week.actions - a.week.actions ||
    b.before.minutes - a.before.minutes ||
    compareText(a.name ?? '', b.name ?? '')
  );
}

import type { Outcome } from '@gtd/core/process/outcomes';
import type { Hue } from '@/utils/theme';
import type { IconName } from '../Icon';

/** One answer to "what is this?". */
export interface OutcomeChoice {
  to: Outcome['to'];
  label: string;
  key: string;
  icon: IconName;
  hue?: Hue;
}

/** The seven outcomes and Done now. The first four open a form; the rest take one tap. */
export const OUTCOME_CHOICES: OutcomeChoice[] = [
  { to: 'action', label: 'Next action', key: '1', icon: 'check-square-o' },
  { to: 'project', label: 'Project', key: '2', icon: 'folder-o' },
  { to: 'appointment', label: 'Appointment', key: '3', icon: 'calendar' },
  { to: 'waiting', label: 'Waiting for', key: '4', icon: 'hourglass-half' },
  { to: 'someday', label: 'Someday', key: '5', icon: 'lightbulb-o' },
  { to: 'reference', label: 'Reference', key: '6', icon: 'book' },
  { to: 'trash', label: 'Trash', key: '7', icon: 'trash-o', hue: 'red' },
  { to: 'done', label: 'Done now', key: 'd', icon: 'check', hue: 'green' },
];

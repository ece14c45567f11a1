import AgendaList from '../appointments/AgendaList';
import WeekCard from '../greenDays/WeekCard';
import ItemList from '../lists/ItemList';
import InboxStep from './InboxStep';
import StalledProjects from './StalledProjects';
import type { ReviewStep } from './steps';

interface StepListProps {
  step: ReviewStep['key'];
}

/** What a step goes through: the same rows as in their own lists, so they can be acted on. */
export default function StepList({ step }: StepListProps) {
  if (step === 'inbox') return <InboxStep />;
  if (step === 'projects') return <StalledProjects />;
  if (step === 'appointments') return <AgendaList span="twoWeeks" footer={<WeekCard />} />;
  return <ItemList list={step} />;
}

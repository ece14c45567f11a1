import { useState } from 'react';
import Button from '../Button';
import ChoiceChips from '../ChoiceChips';
import Screen from '../Screen';
import AgendaList from './AgendaList';
import NewAppointmentSheet from './NewAppointmentSheet';

const SPANS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

/** The appointments from today on, or those before. */
export default function AppointmentsScreen() {
  const [span, setSpan] = useState<'upcoming' | 'past'>('upcoming');
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title="Appointments"
      scrollsItself
      accessory={<Button label="New" icon="plus" look="filled" onPress={() => setAdding(true)} />}
      pinned={<ChoiceChips label="" choices={SPANS} value={span} onChange={setSpan} />}
    >
      <AgendaList key={span} span={span} />
      {adding && <NewAppointmentSheet onClose={() => setAdding(false)} onSaved={setSpan} />}
    </Screen>
  );
}

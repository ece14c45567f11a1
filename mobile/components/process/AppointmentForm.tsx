import { suggestedTiming } from '@gtd/core/appointments/appointments';
import { useImperativeHandle, useState } from 'react';
import { ruleInput } from '@/stores/editing/edits';
import AppointmentTimeFields from '../appointments/AppointmentTimeFields';
import type { FormProps } from './formProps';

/** When and where the appointment is. */
export default function AppointmentForm({ form, onChange, ref }: FormProps) {
  const [suggested] = useState(() => {
    const { user, now } = ruleInput();
    return suggestedTiming(user, now);
  });
  const timing = form.timing ?? suggested;
  useImperativeHandle(ref, () => ({ outcome: () => ({ to: 'appointment', timing }) }));

  return (
    <AppointmentTimeFields
      value={timing}
      error={form.refusal}
      onChange={(changed) => onChange({ timing: changed })}
    />
  );
}

import type { ComponentType } from 'react';
import type { Detail } from '@/stores/shell/detail';
import AppointmentDetail from '../appointments/AppointmentDetail';
import ItemDetail from '../itemDetail/ItemDetail';
import ProjectDetail from '../projects/ProjectDetail';

interface DetailView {
  label: string;
  Detail: ComponentType<{ id: string }>;
}

/** What draws each kind of record's detail. */
export const DETAILS: Record<Detail['entity'], DetailView> = {
  item: { label: 'Details', Detail: ItemDetail },
  project: { label: 'Project', Detail: ProjectDetail },
  appointment: { label: 'Appointment', Detail: AppointmentDetail },
};

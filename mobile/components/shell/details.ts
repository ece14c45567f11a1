import type { ComponentType } from 'react';
import type { Detail } from '@/stores/detail';

interface DetailView {
  label: string;
  Detail: ComponentType<{ id: string }>;
}

/** What draws each kind of record's detail. */
export const DETAILS: Partial<Record<Detail['entity'], DetailView>> = {};

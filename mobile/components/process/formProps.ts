import type { Outcome } from '@gtd/core/process/outcomes';
import type { Item } from '@gtd/core/records/types';
import type { Ref } from 'react';
import type { ProcessForm } from '@/stores/capture/process';

/** What Save asks of the form in view. */
export interface FormHandle {
  outcome(): Outcome;
}

/** The props of each outcome's form. */
export interface FormProps {
  item: Item;
  form: ProcessForm;
  onChange(change: ProcessForm): void;
  onSave(): void;
  ref: Ref<FormHandle>;
}

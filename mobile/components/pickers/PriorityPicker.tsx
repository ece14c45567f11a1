import { PRIORITY_NAMES } from '@gtd/core/words';
import ChoiceChips from '../ChoiceChips';

interface PriorityPickerProps {
  value: number;
  onChange(priority: number): void;
}

const CHOICES = PRIORITY_NAMES.map((label, value) => ({ label, value }));

export default function PriorityPicker(props: PriorityPickerProps) {
  return <ChoiceChips label="Priority" choices={CHOICES} {...props} />;
}

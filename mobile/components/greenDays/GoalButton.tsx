import { useState } from 'react';
import Button from '../Button';
import Panel from '../Panel';
import Sheet from '../Sheet';
import GoalFields from './GoalFields';

const TITLE = 'Goal and rest days';

/** Opens the goal and the weekly rest days from the calendar, where a broken streak is noticed. */
export default function GoalButton() {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button look="plain" icon="sliders" label={TITLE} onPress={() => setOpen(true)} />
      {open && (
        <Sheet label={TITLE} onClose={close}>
          <Panel title={TITLE} onClose={close}>
            <GoalFields />
          </Panel>
        </Sheet>
      )}
    </>
  );
}

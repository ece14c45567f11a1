import { useState } from 'react';
import { discardDamaged, type DamagedValue } from '@/stores/sync/failedEntries';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Confirmation from './Confirmation';

interface DamagedChangeProps {
  value: DamagedValue;
}

/** Unsent changes that can't be read: what is left of them, to copy words from, and Discard. */
export default function DamagedChange({ value: { number, text } }: DamagedChangeProps) {
  const [shown, setShown] = useState(false);
  const [confirming, setConfirming] = useState(false);

  return (
    <>
      <Banner
        hue="red"
        icon="exclamation-triangle"
        text="Some changes were damaged in this device's storage before they were sent. They are set aside, and your words may still be in them."
      />
      {shown && (
        <AppText variant="small" selectable>
          {text}
        </AppText>
      )}
      <ButtonRow>
        <Button label={shown ? 'Hide' : 'Show what is left'} onPress={() => setShown(!shown)} />
        <Button label="Discard" hue="red" onPress={() => setConfirming(true)} />
      </ButtonRow>
      {confirming && (
        <Confirmation
          title="Discard the damaged changes?"
          text="They can't be brought back. Copy any text that you need first."
          action="Discard"
          onConfirm={() => discardDamaged(number)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

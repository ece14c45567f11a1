import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useKeys } from '@/hooks/keys/useKeys';
import { useAccountStore } from '@/stores/account/account';
import { captureDraft, submitAsActions, submitCapture } from '@/stores/capture/capture';
import { takeArrivals, useArrivals } from '@/stores/capture/fromOutside';
import LineField from './LineField';

interface CaptureFieldProps {
  autoFocus?: boolean;
  onAdd?(): void;
}

/** Takes thoughts into the Inbox, typed here or sent from another app. */
export default function CaptureField({ autoFocus, onAdd }: CaptureFieldProps) {
  const field = useRef<Pick<TextInput, 'focus'>>(null);
  const arrivals = useArrivals(({ count }) => count);
  // Only the tab that writes knows the latest draft.
  const writes = useAccountStore(({ running }) => running);
  useKeys({ n: () => field.current?.focus() });
  useEffect(() => {
    if (writes) void takeArrivals().then((any) => any && field.current?.focus());
  }, [arrivals, writes]);

  return (
    <LineField
      ref={field}
      label="Capture"
      placeholder="Capture a thought"
      hint="Try: Call Sam tomorrow 9am @phone !high"
      draft={captureDraft}
      autoFocus={autoFocus}
      onSend={(taking, count) => {
        void submitCapture(taking, count);
        onAdd?.();
      }}
      onSendAsAction={(taking, count) => void submitAsActions(taking, count)}
    />
  );
}

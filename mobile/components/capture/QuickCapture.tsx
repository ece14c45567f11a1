import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useKeys } from '@/hooks/keys/useKeys';
import IconButton from '../IconButton';
import CaptureSheet from './CaptureSheet';

/** The button and the key that capture from every screen but the Inbox, which has the field. */
export default function QuickCapture() {
  const path = usePathname();
  const [open, setOpen] = useState(false);
  const onInbox = path === '/inbox';
  useKeys({ n: onInbox ? undefined : () => setOpen(true) });
  useEffect(() => setOpen(false), [path]);

  if (onInbox) return null;
  return (
    <>
      <IconButton
        icon="plus-circle"
        label="Quick capture"
        color="accentText"
        size={30}
        onPress={() => setOpen(true)}
      />
      {open && <CaptureSheet onClose={() => setOpen(false)} />}
    </>
  );
}

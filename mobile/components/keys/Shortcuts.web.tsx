import { router } from 'expo-router';
import { useState } from 'react';
import { useCaptureOnArrival } from '@/hooks/keys/useCaptureOnArrival';
import { useKeyFilter } from '@/hooks/keys/useKeyFilter';
import { useKeys } from '@/hooks/keys/useKeys';
import { useRowFocus } from '@/hooks/lists/useRowFocus';
import { useWide } from '@/hooks/shell/useWide';
import { focusAtEnd } from '@/utils/focusAtEnd';
import IconButton from '../IconButton';
import Sheet from '../Sheet';
import { KEYED_PLACES } from '../shell/places';
import KeyHelp from './KeyHelp';

const AFTER_G = Object.fromEntries(
  KEYED_PLACES.map(({ key, path }) => [key, () => router.navigate(path)]),
);

const editOpenDetail = () => focusAtEnd(document.querySelector<HTMLElement>('aside textarea'));

/** The keys that work on every screen, and the button that lists all keys. */
export default function Shortcuts() {
  const wide = useWide();
  const [helpOpen, setHelpOpen] = useState(false);
  const openHelp = () => setHelpOpen(true);
  const closeHelp = () => setHelpOpen(false);

  useKeyFilter(AFTER_G);
  useCaptureOnArrival();
  useRowFocus();
  useKeys({ '?': openHelp, '/': () => router.navigate('/search'), e: editOpenDetail });

  return (
    <>
      {wide && (
        <IconButton icon="keyboard-o" label="Keyboard shortcuts" size={20} onPress={openHelp} />
      )}
      {helpOpen && (
        <Sheet label="Keys" onClose={closeHelp}>
          <KeyHelp onClose={closeHelp} />
        </Sheet>
      )}
    </>
  );
}

import { useEffect } from 'react';
import { useWide } from '@/hooks/shell/useWide';
import { closeMoveMenu, useMoveMenu } from '@/stores/actions/planning';
import Sheet from '../Sheet';
import MoveMenu from './MoveMenu';

/** The one menu of days, for whichever row or section has asked for it. */
export default function MoveHost() {
  const menu = useMoveMenu();
  const wide = useWide();
  useEffect(() => closeMoveMenu, []);
  if (!menu) return null;
  return (
    <Sheet
      label={menu.all ? 'Move all' : 'Plan or move'}
      size={wide ? 'confirmation' : 'fit'}
      onClose={closeMoveMenu}
    >
      <MoveMenu {...menu} />
    </Sheet>
  );
}

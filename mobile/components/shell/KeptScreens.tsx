import { Navigator } from 'expo-router';
import { Activity, Fragment, useEffect, useState, type ReactNode } from 'react';
import { useColors } from '@/hooks/shell/useColors';
import { useSyncStatus } from '@/stores/account/account';
import { PAGE_LAYER, topLayer } from '@/stores/shell/layers';
import { TABS } from './places';
import ScreenFrame from './ScreenFrame';

/** The time between the building of one tab and the next, which leaves the start to the first. */
const BUILD_GAP_MS = 500;

interface KeptScreenProps {
  shown: boolean;
  /** Its place among the tabs, which are built ahead in that order. */
  turn: number;
  children: ReactNode;
}

/**
 * While it is hidden, React ends its effects, so it has no subscriptions, keys or timers. It catches
 * up with the records when it is shown again.
 */
function KeptScreen({ shown, turn, children }: KeptScreenProps) {
  const hasAllRecords = useSyncStatus((status) => status.hasAllRecords);
  const [built, setBuilt] = useState(shown);
  const [wasShown, setWasShown] = useState(shown);
  if (shown !== wasShown) {
    setWasShown(shown);
    // A sheet is open while it is mounted, so a screen that is left under one is built afresh.
    setBuilt(shown || topLayer() === PAGE_LAYER);
  }

  // React 19.2 brings a changed context to only some readers in a hidden tree.
  const colors = useColors();
  const [drawnIn, setDrawnIn] = useState(colors);
  if (colors !== drawnIn) {
    setDrawnIn(colors);
    setBuilt(shown);
  }

  useEffect(() => {
    if (built || !hasAllRecords) return;
    const timer = setTimeout(() => setBuilt(true), (turn + 1) * BUILD_GAP_MS);
    return () => clearTimeout(timer);
  }, [built, hasAllRecords, turn]);

  if (!built) return null;
  return (
    <ScreenFrame shown={shown}>
      <Activity mode={shown ? 'visible' : 'hidden'}>{children}</Activity>
    </ScreenFrame>
  );
}

/** The screen in view. The tabs' screens are built ahead and kept, and any other goes when it is left. */
export default function KeptScreens() {
  const { state, descriptors } = Navigator.useContext();
  return state.routes.map(({ key, name }, at) => {
    const shown = at === state.index;
    const turn = TABS.findIndex(({ path }) => path === `/${name}`);
    if (turn < 0) return shown && <Fragment key={key}>{descriptors[key]?.render()}</Fragment>;
    return (
      <KeptScreen key={key} shown={shown} turn={turn}>
        {descriptors[key]?.render()}
      </KeptScreen>
    );
  });
}

import { use, useCallback, useId, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { ListHold, OnTap } from '@/hooks/lists/useHold';
import { releaseAfterPause, useHeldList } from '@/stores/shell/heldList';

/** A row, or a part of one, whose controls hold its list still. It keeps its own height meanwhile. */
export default function HoldingRow({ style, children, ...rest }: ViewProps) {
  const row = useId();
  const frame = useRef<View>(null);
  const hold = use(ListHold);
  const height = useHeldList(({ held }) => held?.heights[row]);
  const onTap = useCallback(() => {
    hold?.({ [row]: frame.current?.offsetHeight });
    releaseAfterPause();
  }, [hold, row]);

  return (
    <View
      {...rest}
      ref={frame}
      // The pause starts again as a finger comes down, or rows could move before it lifts.
      onTouchStart={releaseAfterPause}
      onPointerDown={releaseAfterPause}
      style={[style, height !== undefined && { height }]}
    >
      <OnTap value={onTap}>{children}</OnTap>
    </View>
  );
}

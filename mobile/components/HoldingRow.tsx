import { use, useCallback, useId, useRef } from 'react';
import type { View } from 'react-native';
import { ListHold, OnTap } from '@/hooks/lists/useHold';
import { releaseAfterPause, useHeldList } from '@/stores/shell/heldList';
import Box, { type BoxProps } from './light/Box';

/** A row, or a part of one, whose controls hold its list still. It keeps its own height meanwhile. */
export default function HoldingRow({ style, children, ...rest }: BoxProps) {
  const row = useId();
  const frame = useRef<View>(null);
  const hold = use(ListHold);
  const height = useHeldList(({ held }) => held?.heights[row]);
  const onTap = useCallback(() => {
    hold?.({ [row]: frame.current?.offsetHeight });
    releaseAfterPause();
  }, [hold, row]);

  return (
    <Box
      {...rest}
      ref={frame}
      // The pause starts again as a finger comes down, or rows could move before it lifts.
      onTouchStart={releaseAfterPause}
      onPointerDown={releaseAfterPause}
      style={[style, height !== undefined && { height }]}
    >
      <OnTap value={onTap}>{children}</OnTap>
    </Box>
  );
}

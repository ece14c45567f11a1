import { use, useState } from 'react';
import { OnTap } from '@/hooks/lists/useHold';
import Box, { type BoxProps } from '../light/Box';
import type { SwipeOffer } from './rowSwipe';
import SwipeDrawer from './SwipeDrawer';
import { swipeProps } from './SwipedRows';

interface SwipeLineProps extends BoxProps {
  /** Asked when a swipe begins. Without it the row can't be swiped. */
  offer?(): SwipeOffer;
  onMenu?(): void;
}

/** The part of a row that can be swiped. What the swipe shows exists only while it shows. */
export default function SwipeLine({ offer, onMenu, children, ...rest }: SwipeLineProps) {
  const [shown, show] = useState<SwipeOffer | null>(null);
  const hold = use(OnTap);
  return (
    <Box {...rest} {...(offer && swipeProps({ offer, show, hold }, onMenu))}>
      {children}
      {offer && shown && <SwipeDrawer offer={shown} />}
    </Box>
  );
}

import { use, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { OnTap } from '@/hooks/lists/useHold';
import type { SwipeOffer } from './rowSwipe';
import SwipeDrawer from './SwipeDrawer';
import { swipeProps } from './SwipedRows';

interface SwipeLineProps extends ViewProps {
  /** Asked when a swipe begins. Without it the row can't be swiped. */
  offer?(): SwipeOffer;
  onMenu?(): void;
}

/** The part of a row that can be swiped. What the swipe shows exists only while it shows. */
export default function SwipeLine({ offer, onMenu, children, ...rest }: SwipeLineProps) {
  const [shown, show] = useState<SwipeOffer | null>(null);
  const hold = use(OnTap);
  return (
    <View {...rest} {...(offer && swipeProps({ offer, show, hold }, onMenu))}>
      {children}
      {offer && shown && <SwipeDrawer offer={shown} />}
    </View>
  );
}

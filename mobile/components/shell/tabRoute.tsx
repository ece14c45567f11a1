import { memo, type ComponentType } from 'react';

/** A tab's route. The router redraws every route on each navigation, which this spares its screen. */
export function tabRoute(TabScreen: ComponentType) {
  // Not `memo(TabScreen)`: React 19.2 never renews a `useEffectEvent` in a memoised component.
  return memo(function TabRoute() {
    return <TabScreen />;
  });
}

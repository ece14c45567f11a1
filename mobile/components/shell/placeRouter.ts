import { TabRouter } from 'expo-router';

type Router = ReturnType<typeof TabRouter>;

/** Tabs in which opening a detail is a step of history too, so that Back closes it. */
export function placeRouter(): Router {
  const tabs = TabRouter({ initialRouteName: 'inbox', backBehavior: 'fullHistory' });
  return {
    ...tabs,
    getStateForAction(state, action, options) {
      const next = tabs.getStateForAction(state, action, options);
      if (action.type !== 'NAVIGATE' || next?.stale !== false || next.index !== state.index) {
        return next;
      }
      const opensDetail = 'open' in (action.payload.params ?? {});
      return opensDetail
        ? { ...next, history: state.history.concat(next.history.slice(-1)) }
        : next;
    },
  };
}

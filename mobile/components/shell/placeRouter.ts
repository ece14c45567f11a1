import { TabRouter } from 'expo-router';

type Router = ReturnType<typeof TabRouter>;
type State = Parameters<Router['getStateForAction']>[0];

const openIn = (params: object | undefined) =>
  params && 'open' in params && typeof params.open === 'string' ? params.open : undefined;

/** The history without the details that are open at its end. */
function withoutDetails({ history, routes, index }: State) {
  const isDetail = ({ key, params }: State['history'][number]) =>
    key === routes[index]?.key && openIn(params);
  return history.slice(0, history.findLastIndex((step) => !isDetail(step)) + 1);
}

/**
 * Tabs in which the open detail is one step of history, so that Back closes it. An item that is
 * opened from its project's detail is a second step.
 */
export function placeRouter(): Router {
  const tabs = TabRouter({ initialRouteName: 'inbox', backBehavior: 'fullHistory' });
  return {
    ...tabs,
    getStateForAction(state, action, options) {
      const next = tabs.getStateForAction(state, action, options);
      if (action.type !== 'NAVIGATE' && action.type !== 'SET_PARAMS') return next;
      const { params } = action.payload;
      if (next?.stale !== false || next.index !== state.index || !params || !('open' in params)) {
        return next;
      }

      const place = state.routes[state.index];
      const [was, opens] = [openIn(place?.params), openIn(params)];
      if (!opens) {
        const returns = was && state.history.at(-2)?.key === place?.key;
        return returns ? tabs.getStateForAction(state, { type: 'GO_BACK' }, options) : next;
      }
      const stacks = action.type === 'NAVIGATE' && was?.startsWith('project:');
      const under = stacks ? state.history : withoutDetails(state);
      return { ...next, history: under.concat(next.history.slice(-1)) };
    },
  };
}

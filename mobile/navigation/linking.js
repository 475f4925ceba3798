import { getActionFromState } from '@react-navigation/native';

// An id from a link goes into API paths, so it must not be able to add path segments.
const PARAM_PARSERS = {
  jobId: encodeURIComponent,
  notaryId: encodeURIComponent,
  sourceJobId: encodeURIComponent,
};

function buildScreenLink({ path, tabs }) {
  if (!tabs) return { path, parse: PARAM_PARSERS };
  return {
    screens: Object.fromEntries(tabs.filter((tab) => tab.path).map((tab) => [tab.name, tab.path])),
  };
}

// Without `pop`, a link to a screen that is already in the stack would move it to the top.
function getLinkAction(state, config) {
  const action = getActionFromState(state, config);
  return action?.type === 'NAVIGATE'
    ? { ...action, payload: { ...action.payload, pop: true } }
    : action;
}

/** React Navigation's `linking` for a stack. Its first screen stays beneath a linked one, for Back. */
export function buildLinking(stack) {
  const linkedScreens = Object.entries(stack).filter(
    ([, { path, tabs }]) => path !== undefined || tabs,
  );
  return {
    prefixes: ['embossa://'],
    getActionFromState: getLinkAction,
    config: {
      initialRouteName: Object.keys(stack)[0],
      screens: Object.fromEntries(
        linkedScreens.map(([name, screen]) => [name, buildScreenLink(screen)]),
      ),
    },
  };
}

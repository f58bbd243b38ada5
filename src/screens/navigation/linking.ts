import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { RootParams } from './routes';

interface LinkingSettings {
  publicUrl: string;
  isOnboarded: boolean;
  getInitialUrl: () => Promise<string | null>;
}

/** A shared link opens on top of the tabs or of onboarding, so that Back has somewhere to go. */
export function buildLinkingOptions({
  publicUrl,
  isOnboarded,
  getInitialUrl,
}: LinkingSettings): LinkingOptions<RootParams> {
  return {
    prefixes: [publicUrl],
    getInitialURL: getInitialUrl,
    config: {
      initialRouteName: isOnboarded ? 'Tabs' : 'Onboarding',
      screens: { SharedLink: 's/:ids', Tabs: 'app', Onboarding: 'welcome' },
    },
    // Only shared links may come from outside: the other screens trust their parameters.
    getStateFromPath: (path, config) =>
      /^\/?s\//.test(path) ? getStateFromPath(path.split('#')[0], config) : undefined,
    // Pop back to a link that is already open: native stacks lose touches when they are reordered.
    getActionFromState: (state, config) => {
      const action = getActionFromState(state, config);
      if (action?.type !== 'NAVIGATE') return action;
      return { ...action, payload: { ...action.payload, pop: true } };
    },
  };
}

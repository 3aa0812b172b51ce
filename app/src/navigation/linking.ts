import type { LinkingOptions } from '@react-navigation/native';

import type { RootRoutes } from '../routes/root-routes';
import { STACK_SCREENS } from './stack-screens';

const stackLinks = Object.entries(STACK_SCREENS).flatMap(([name, { link }]) =>
  link === undefined ? [] : [[name, link]],
);

export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: ['remembrance://'],
  config: {
    // Puts the tabs under a linked screen, so that its back button has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Adhkar: 'adhkar', Quran: 'quran', Prayer: 'prayer', More: 'more' } },
      ...Object.fromEntries(stackLinks),
    },
  },
};

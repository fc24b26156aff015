import type { LinkingOptions } from '@react-navigation/native';

import {
  type RouteEntry,
  stackRoutes,
  tabRoutes,
} from '@/shared/navigation/routeTable';
import type { RootParams } from '@/shared/navigation/useAppNavigation';

const pathsOf = (routes: Record<string, RouteEntry>) =>
  Object.fromEntries(
    Object.entries(routes).map(([name, { path }]) => [name, path])
  );

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['camperlogbook://'],
  config: {
    // A linked screen opens on top of the tabs, so that Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) },
  },
};

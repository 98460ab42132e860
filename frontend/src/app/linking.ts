import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../types/routes';
import { STACK_ROUTES, TAB_ROUTES, type ScreenRoute } from './screenRoutes';

function getPaths(routes: Record<string, ScreenRoute>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['fragrantpath://'],
  config: {
    // A screen opened by URL gets the tabs beneath it, so that Back always has a destination.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getPaths(TAB_ROUTES) }, ...getPaths(STACK_ROUTES) },
  },
};

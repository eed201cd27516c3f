import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { SERVER_ADDRESS } from '@configs/serverAddress';

import { stackRoutes, tabRoutes, type NamedRoute } from './table';

const pathsOf = (routes: NamedRoute[]): Record<string, string> =>
  Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** These open the first tab, which shows Welcome to whoever is signed out. */
const FRONT_DOOR = /^\/?(app\/?(welcome\/?)?)?(\?|$)/;

export const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: [createURL('/'), SERVER_ADDRESS],
  config: {
    path: 'app',
    // The tabs lie under every link, so that the back arrow works on a cold start.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabRoutes) }, ...pathsOf(stackRoutes) },
  },
  getStateFromPath(link, config) {
    // A fragment is no part of a route: the sign-in token in it must never become a param.
    const path = link.replace(/#.*/, '');
    return FRONT_DOOR.test(path) ? { routes: [{ name: 'Tabs' }] } : getStateFromPath(path, config);
  },
};

import type { ComponentType } from 'react';

import { accountRoutes } from './account.routes';
import { communityRoutes } from './community.routes';
import type { ScreenDefinition } from './defineScreen';
import { entryRoutes } from './entry.routes';
import { scheduleRoutes } from './schedule.routes';
import { staffRoutes } from './staff.routes';
import { TAB_NAMES } from './tabs';

const routes = {
  ...entryRoutes,
  ...scheduleRoutes,
  ...accountRoutes,
  ...communityRoutes,
  ...staffRoutes,
};

export type RouteName = keyof typeof routes;

export type RouteParams = {
  [Name in RouteName]: (typeof routes)[Name] extends ScreenDefinition<infer Params>
    ? Params
    : never;
};

/** A route as the navigators see it, which is without the type of its params. */
export interface NamedRoute extends Omit<ScreenDefinition<never>, 'component'> {
  name: string;
  component: ComponentType;
}

const named = Object.entries(routes).map(([name, route]) => ({ name, ...route }) as NamedRoute);

export const tabRoutes = TAB_NAMES.flatMap((tab) => named.filter(({ name }) => name === tab));
export const stackRoutes = named.filter(({ name }) => !TAB_NAMES.includes(name));

import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

export interface ScreenProps<Params> {
  route: { params: Params };
}

export interface ScreenDefinition<Params> {
  /** The link, below /app/. Params that it does not name travel in the query string. */
  path: string;
  title: ParseKeys;
  component: ComponentType<ScreenProps<Params>>;
  /** Who may see it; by default, anyone signed in. */
  audience?: 'public' | 'staff';
}

/** Takes the type of a route's params from the props of its screen. */
export function defineScreen<Params extends object | undefined = undefined>(
  definition: ScreenDefinition<Params>,
): ScreenDefinition<Params> {
  return definition;
}

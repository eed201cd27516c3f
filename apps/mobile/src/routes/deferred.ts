import { lazy, type ComponentType } from 'react';

import type * as Screens from '@screens/deferred';

/** A screen of `screens/deferred.ts`, fetched when first shown. */
export function deferred<Name extends keyof typeof Screens>(name: Name): (typeof Screens)[Name] {
  const screen: ComponentType<never> = lazy(async () => ({
    default: (await import('@screens/deferred'))[name] as ComponentType,
  }));
  return screen as (typeof Screens)[Name];
}

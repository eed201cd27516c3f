import { SECOND } from '@center/core';
import { createElement, use, useEffect, type ComponentType, type ReactElement } from 'react';

import type * as Screens from '@screens/deferred';

let screens: typeof Screens | undefined;
let loading: Promise<typeof Screens> | undefined;

function loadScreens(): Promise<typeof Screens> {
  return (loading ??= import('@screens/deferred').then((loaded) => (screens = loaded)));
}

/**
 * A screen of `screens/deferred.ts`. `React.lazy` would suspend once for each screen, even with
 * the chunk at hand, and React holds a fallback for 300 ms.
 */
export function deferred<Name extends keyof typeof Screens>(name: Name): (typeof Screens)[Name] {
  function Deferred(props: object): ReactElement {
    return createElement((screens ?? use(loadScreens()))[name] as ComponentType, props);
  }
  return Deferred as (typeof Screens)[Name];
}

/** Fetches them once the first screen has had its turn. After a failure, opening one tries again. */
export function useDeferredScreens(): void {
  useEffect(() => {
    const timer = setTimeout(() => loadScreens().catch(() => (loading = undefined)), SECOND);
    return () => clearTimeout(timer);
  }, []);
}

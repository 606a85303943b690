import { type ComponentType, lazy, useState } from 'react';

const RETRY_AFTER_MS = 500;

type ScreenModule = Promise<{ default: ComponentType }>;

export interface ScreenRoute {
  /** The screen's address. `:name` is a param, and other params go in the query. */
  path: string;
  Component: ComponentType;
  preload: () => Promise<unknown>;
}

export type ScreenRoutes<Params> = Record<keyof Params, ScreenRoute>;

/** A screen whose code stays out of start-up. It is fetched once the first screen has painted. */
export function screenRoute(path: string, load: () => ScreenModule): ScreenRoute {
  let loaded: ComponentType | undefined;
  const preload = async () => {
    const module = await load();
    loaded = module.default;
    return module;
  };
  let Suspending = lazy(preloadOrReset);

  // `lazy` remembers a failure for good, and "Try again" has to fetch again.
  function preloadOrReset(): ScreenModule {
    return preload().catch((error: unknown) => {
      setTimeout(() => (Suspending = lazy(preloadOrReset)), RETRY_AFTER_MS);
      throw error;
    });
  }

  function Component() {
    // React holds a suspended screen back for 300 ms, so code that has arrived skips `lazy`.
    const [Screen] = useState(() => loaded ?? Suspending);
    return <Screen />;
  }

  return { path, Component, preload };
}

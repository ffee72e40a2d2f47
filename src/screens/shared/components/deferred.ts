import { createElement, type ComponentType } from 'react';
import { useLoaded } from '../hooks/useLoaded';

/**
 * A component whose code is loaded when it is first shown. `React.lazy` would do the same, but
 * Suspense holds back what it has loaded for 300 ms.
 */
export function deferred<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  let loading: Promise<unknown> | undefined;
  const load = (): Promise<unknown> => (loading ??= loadComponent().then(component => (loaded = component)));
  return function Deferred(props) {
    // The hook would start it only after the first paint.
    void load();
    useLoaded(load);
    return loaded && createElement(loaded, props);
  };
}

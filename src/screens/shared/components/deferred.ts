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
  const load = async (): Promise<unknown> => (loaded ??= await loadComponent());
  return function Deferred(props) {
    useLoaded(load);
    return loaded && createElement(loaded, props);
  };
}

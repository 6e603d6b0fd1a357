import { useLayoutEffect, type ComponentType, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

/** They are given the component's props. */
interface Substitutes {
  Loading?: ComponentType<never>;
  Failed?: ComponentType<never>;
}

interface Preloadable {
  preload?: () => Promise<void>;
}

const Nothing = (): null => null;

/**
 * A component whose code loads when it is first drawn. React's own `lazy` would suspend, and React
 * then keeps the fallback up for 300 ms however soon the code arrives.
 */
export function lazyComponent<Module, Name extends keyof Module>(
  load: () => Promise<Module>,
  name: Name,
  { Loading = Nothing, Failed = Nothing }: Substitutes = {},
): Module[Name] {
  const store = createStore<{ Shown: unknown }>(() => ({ Shown: Loading }));

  async function preload(): Promise<void> {
    try {
      store.setState({ Shown: (await load())[name] });
    } catch (error) {
      console.warn(error);
      store.setState({ Shown: Failed });
    }
  }

  function Lazy(props: object): ReactElement {
    const Shown = useStore(store, (state) => state.Shown) as ComponentType;
    useLayoutEffect(() => void preload(), []);
    return <Shown {...props} />;
  }
  return Object.assign(Lazy, { preload }) as Module[Name];
}

/** Loads these components' code ahead of the tap, one at a time. */
export async function preloadComponents(
  components: readonly unknown[],
  pause?: () => Promise<void>,
): Promise<void> {
  for (const component of components) {
    await pause?.();
    await (component as Preloadable).preload?.();
  }
}

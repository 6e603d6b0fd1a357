import {
  useLayoutEffect,
  type ComponentType,
  type FunctionComponent,
  type ReactElement,
} from 'react';
import { createStore, useStore } from 'zustand';
import { LoadFailed } from '@/entities/LoadFailed';
import { LoadingScreen } from '@/screens/shell/LoadingScreen';

export type TabName = 'Library' | 'Reading' | 'Librarian' | 'Community' | 'Me';

export interface ScreenSettings {
  /** Follows `rafta://` or the site's address: `rooms/:roomId`. Other parameters go in the query. */
  path: string;
  /** Reads the parameters that are not strings back from a link. */
  parse?: Record<string, (value: string) => unknown>;
  /** The tab that lies under it when a link opens it. Library unless given. */
  tab?: TabName;
  /** Rises over the screen that opened it. */
  modal?: boolean;
  /** Takes a tablet's whole width, without the rail or sidebar. */
  immersive?: boolean;
  /** Opens before the library has loaded, so it reads records only in a render or a save. */
  early?: boolean;
}

export type ScreenTable = Record<string, ScreenSettings & { component: FunctionComponent<never> }>;

/** The parameters that each screen of a table declares in its `ScreenProps`. */
export type ParamList<Table extends ScreenTable> = {
  [Name in keyof Table]: Parameters<Table[Name]['component']> extends [
    { route: { params: infer Params } },
  ]
    ? Params
    : undefined;
};

interface LazyScreen extends FunctionComponent {
  preload?: () => Promise<void>;
}

/**
 * A screen whose code loads when it is first opened. React's own `lazy` would suspend, and React
 * then keeps the fallback up for 300 ms however soon the code arrives.
 */
export function lazyScreen<Module, Name extends keyof Module>(
  load: () => Promise<Module>,
  name: Name,
): Module[Name] {
  const store = createStore<{ Shown: ComponentType }>(() => ({ Shown: LoadingScreen }));

  async function preload(): Promise<void> {
    try {
      store.setState({ Shown: (await load())[name] as ComponentType });
    } catch (error) {
      console.warn(error);
      store.setState({ Shown: LoadFailed });
    }
  }

  function Lazy(props: object): ReactElement {
    const Shown = useStore(store, (state) => state.Shown);
    useLayoutEffect(() => void preload(), []);
    return <Shown {...props} />;
  }
  return Object.assign(Lazy, { preload }) as Module[Name];
}

/** Loads these screens' code ahead of the tap, one screen at a time. */
export async function preloadScreens(screens: readonly { component: unknown }[]): Promise<void> {
  for (const { component } of screens) await (component as LazyScreen).preload?.();
}

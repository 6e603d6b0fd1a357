import type { FunctionComponent } from 'react';
import { LoadFailed } from '@/entities/LoadFailed';
import { lazyComponent } from '@/lib/lazyComponent';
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

/** A screen whose code loads when it is first opened. */
export const lazyScreen = <Module, Name extends keyof Module>(
  load: () => Promise<Module>,
  name: Name,
): Module[Name] => lazyComponent(load, name, { Loading: LoadingScreen, Failed: LoadFailed });

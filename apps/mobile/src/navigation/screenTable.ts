import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from '@/routes';
import type { TabName } from '@/routes/tabs';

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
}

export type ScreenTable<AreaRoutes> = {
  [Name in keyof AreaRoutes & keyof Routes]: ScreenSettings & {
    /** Wrap a heavy screen in React's `lazy`, and its code loads on entry. */
    component: ComponentType<ScreenProps<Name>>;
  };
};

import type { Routes } from '.';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}

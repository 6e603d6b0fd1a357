import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The app's own native module. Codegen reads this file, and each value crosses as JSON. */
export interface Spec extends TurboModule {
  /** Stores what the widgets draw, and redraws them. */
  writeSnapshot(json: string): Promise<void>;
  clearSnapshot(): Promise<void>;
  /** Starts the Live Activity, or updates the one that is there. Android has none. */
  showActivity(json: string): Promise<void>;
  endActivity(): Promise<void>;
  readTimerPresses(): Promise<string[]>;
  removeTimerPress(pressId: string): Promise<void>;
  readShares(): Promise<string[]>;
  removeShare(shareId: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RaftaSystem');

import type { ServerModule } from '../../platform/context';
import { renewEpoch } from './cursor';

export const syncModule: ServerModule = { afterRestore: renewEpoch };

import type { ServerModule } from '../../platform/context';
import { deleteExpiredSignals } from './signals';

export const changesModule: ServerModule = { jobs: [deleteExpiredSignals] };

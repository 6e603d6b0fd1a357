import type { ServerModule } from '../../platform/context';
import { deleteOldUsage } from './quota';

export const librarianModule: ServerModule = { jobs: [deleteOldUsage] };

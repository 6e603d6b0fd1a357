import type { ServerModule } from '../../platform/context';
import { forgetOldUses } from './forgetOldUses';

export const librarianModule: ServerModule = { jobs: [forgetOldUses] };

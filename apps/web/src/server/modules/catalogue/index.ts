import type { ServerModule } from '../../platform/context';
import { learnEditions } from './own/learnEditions';

export const catalogueModule: ServerModule = { jobs: [learnEditions] };

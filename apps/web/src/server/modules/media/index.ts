import type { ServerModule } from '../../platform/context';
import { forgetUnusedCovers } from './forgetUnusedCovers';
import { forgetShelfPhotos } from './shelfPhotos';

export const mediaModule: ServerModule = {
  jobs: [forgetShelfPhotos, forgetUnusedCovers],
  carriedTables: { covers: { references: { reader_id: 'readers' } } },
};

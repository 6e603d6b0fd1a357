import type { Job } from '../jobs/scheduler';
import { forgetUnusedCovers } from '../media/forgetUnusedCovers';
import { forgetShelfPhotos } from '../media/shelfPhotos';
import { learnEditions } from './own/learnEditions';

export const catalogueJobs: Job[] = [forgetShelfPhotos, learnEditions, forgetUnusedCovers];

import type { Job } from '../jobs/scheduler';

export const catalogueJobs: Job[] = [];

import type { Job } from '../jobs/scheduler';

export const communityJobs: Job[] = [];

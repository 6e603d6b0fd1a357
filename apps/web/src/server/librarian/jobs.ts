import type { Job } from '../jobs/scheduler';

export const librarianJobs: Job[] = [];

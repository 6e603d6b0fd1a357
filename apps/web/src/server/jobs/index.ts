import { forgetExpiredCodes } from '../auth/codes';
import { forgetExpiredSessions } from '../auth/sessions';
import { forgetPastLimits } from '../http/rateLimit';
import type { Job } from './scheduler';
import { catalogueJobs } from '../catalogue/jobs';
import { librarianJobs } from '../librarian/jobs';
import { communityJobs } from '../community/jobs';

export const JOBS: readonly Job[] = [
  forgetExpiredCodes,
  forgetExpiredSessions,
  forgetPastLimits,
  ...catalogueJobs,
  ...librarianJobs,
  ...communityJobs,
];

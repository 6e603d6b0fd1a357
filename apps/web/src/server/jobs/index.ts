import { forgetExpiredCodes } from '../auth/codes';
import { forgetExpiredSessions } from '../auth/sessions';
import { forgetPastLimits } from '../http/rateLimit';
import type { Job } from './scheduler';

export const JOBS: readonly Job[] = [forgetExpiredCodes, forgetExpiredSessions, forgetPastLimits];

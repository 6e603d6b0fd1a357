import type { Job } from '../jobs/scheduler';
import { mailNewReports } from '../moderation/mails';
import { forgetOldNotices } from '../notices/notify';
import { pushNotices } from '../notices/pushNotices';
import { countFigures } from './figures/catchUp';

export const communityJobs: Job[] = [pushNotices, forgetOldNotices, mailNewReports, countFigures];

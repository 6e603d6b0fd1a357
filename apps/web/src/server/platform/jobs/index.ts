import { forgetExpiredCodes } from '../../modules/auth/codes';
import { forgetExpiredSessions } from '../../modules/auth/sessions';
import { forgetExpiredTickets } from '../../modules/auth/tickets';
import { learnEditions } from '../../modules/catalogue/own/learnEditions';
import { countFigures } from '../../modules/community/figures/catchUp';
import { forgetPastLimits } from '../http/rateLimit';
import { forgetOldUses } from '../../modules/librarian/forgetOldUses';
import { forgetUnusedCovers } from '../../modules/media/forgetUnusedCovers';
import { forgetShelfPhotos } from '../../modules/media/shelfPhotos';
import { mailNewReports } from '../../modules/moderation/mails';
import { forgetOldNotices } from '../../modules/notices/notify';
import { pushNotices } from '../../modules/notices/pushNotices';
import { recheckPurchases } from '../../modules/plans/recheck';
import type { Job } from './scheduler';

export const JOBS: readonly Job[] = [
  forgetExpiredCodes,
  forgetExpiredSessions,
  forgetPastLimits,
  forgetExpiredTickets,
  forgetShelfPhotos,
  learnEditions,
  forgetUnusedCovers,
  forgetOldUses,
  recheckPurchases,
  pushNotices,
  forgetOldNotices,
  mailNewReports,
  countFigures,
];

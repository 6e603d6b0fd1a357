import { forgetExpiredCodes } from '../auth/codes';
import { forgetExpiredSessions } from '../auth/sessions';
import { forgetExpiredTickets } from '../auth/tickets';
import { learnEditions } from '../catalogue/own/learnEditions';
import { countFigures } from '../community/figures/catchUp';
import { forgetPastLimits } from '../http/rateLimit';
import { forgetOldUses } from '../librarian/forgetOldUses';
import { forgetUnusedCovers } from '../media/forgetUnusedCovers';
import { forgetShelfPhotos } from '../media/shelfPhotos';
import { mailNewReports } from '../moderation/mails';
import { forgetOldNotices } from '../notices/notify';
import { pushNotices } from '../notices/pushNotices';
import { recheckPurchases } from '../plans/recheck';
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

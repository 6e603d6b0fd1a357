import { accountModule } from '../modules/account';
import { authModule } from '../modules/auth';
import { catalogueModule } from '../modules/catalogue';
import { changesModule } from '../modules/changes';
import { householdModule } from '../modules/household';
import { mirroringModule } from '../modules/household/mirroring';
import { librarianModule } from '../modules/librarian';
import { mediaModule } from '../modules/media';
import { peopleModule } from '../modules/people';
import { plansModule } from '../modules/plans';
import { syncModule } from '../modules/sync';
import { trashModule } from '../modules/trash';
import type { ServerModule, Job } from '../platform/context';
import { deleteExpiredReplies } from '../platform/http/heldReplies';
import { deleteExpiredRateLimits } from '../platform/http/rateLimit';

/** Hooks run in this order, so a module stands after those that it uses. */
export const MODULES: readonly ServerModule[] = [
  accountModule,
  authModule,
  changesModule,
  syncModule,
  trashModule,
  mediaModule,
  catalogueModule,
  librarianModule,
  plansModule,
  peopleModule,
  householdModule,
  mirroringModule,
];

export const JOBS: readonly Job[] = [
  deleteExpiredRateLimits,
  deleteExpiredReplies,
  ...MODULES.flatMap(({ jobs = [] }) => jobs),
];
